import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { RECORD_TYPES } from '../../features/records/model';
import { useAppSelector } from '../../features/state/hooks';
import { selectTimeline, selectToday } from '../../features/state/selectors';
import { getMonthRange } from '../../shared/dates/calendar';
import { CONTENT_COLUMN, GAP } from '../../shared/theme/metrics';
import { ChipGroup } from '../../shared/ui/Chip';
import { IconButton } from '../../shared/ui/IconButton';
import {
  CalendarDaysIcon,
  NotebookTextIcon,
  PlusIcon,
  SearchIcon,
  ShareIcon,
} from '../../shared/ui/icons';
import { MessagePanel } from '../../shared/ui/MessagePanel';
import { useOptionSheet } from '../../shared/ui/sheet/useOptionSheet';
import { TextField } from '../../shared/ui/TextField';
import { useIsLargeText } from '../../shared/ui/useLayoutMetrics';
import { MonthCalendar } from '../../widgets/calendar/MonthCalendar';
import { RangeFilter } from '../../widgets/forms/RangeFilter';
import { TabHeader } from '../../widgets/layout/headers';
import { Screen, ScrollContent } from '../../widgets/layout/Screen';
import { DayList } from '../../widgets/log/DayList';
import { SelectedDay } from '../../widgets/log/SelectedDay';
import type { TabScreenProps } from '../../widgets/navigation/routes';
import { QuickAddButtons } from '../../widgets/records/QuickAddButtons';
import { RECORD_TYPE_ICONS } from '../../widgets/records/recordIcons';
import { useLogFilters } from './useLogFilters';

const MIN_HEIGHT_FOR_FIXED_FILTERS = 700;
const RANGE_PRESETS = ['7d', '30d', '90d', 'all'] as const;
const TYPE_FILTERS = ['all', ...RECORD_TYPES] as const;

export const LogScreen = ({
  navigation,
  route: { params },
}: TabScreenProps<'Log'>): ReactElement => {
  const { t } = useTranslation();
  const chooseOption = useOptionSheet();
  const today = useAppSelector(selectToday);
  const hasRecords = useAppSelector(state => selectTimeline(state).length > 0);
  const { type, setType, selection, setSelection, range, query, setQuery, calendarDays, listDays } =
    useLogFilters();
  const frame = useSafeAreaFrame();
  // Where the filters could fill the screen, they scroll with the records.
  const hasFixedFilters = !useIsLargeText() && frame.height >= MIN_HEIGHT_FOR_FIXED_FILTERS;
  // Null displays the list instead of the calendar.
  const [calendarDate, setCalendarDate] = useState(params?.date ?? null);

  useEffect(() => {
    if (params) {
      setCalendarDate(params.date);
      setType('all');
      setQuery(null);
    }
  }, [params, setType, setQuery]);

  const addRecord = async (): Promise<void> => {
    const form = await chooseOption<'DoseForm' | 'BodyForm'>(t('log.add'), [
      { value: 'DoseForm', label: t('dose.newTitle'), icon: RECORD_TYPE_ICONS.dose },
      { value: 'BodyForm', label: t('body.newTitle'), icon: RECORD_TYPE_ICONS.body },
    ]);
    if (form) {
      navigation.navigate(form, {
        date: calendarDate && calendarDate < today ? calendarDate : undefined,
      });
    }
  };

  const openExport = (): void => {
    const displayedRange = calendarDate ? getMonthRange(calendarDate) : range;
    const isExportPreset = !calendarDate && selection.kind !== '7d';
    navigation.navigate('Export', {
      selection: isExportPreset ? selection : { kind: 'custom', range: displayedRange },
      types: type === 'all' ? RECORD_TYPES : [type],
    });
  };

  const header = (
    <TabHeader title={t('log.title')}>
      <IconButton
        icon={SearchIcon}
        label={t('log.search')}
        isExpanded={query !== null}
        onPress={() => setQuery(query === null ? '' : null)}
      />
      <IconButton
        icon={CalendarDaysIcon}
        label={t('log.calendar')}
        isExpanded={calendarDate !== null}
        onPress={() => setCalendarDate(calendarDate ? null : today)}
      />
      <IconButton icon={ShareIcon} label={t('export.title')} onPress={openExport} />
      <IconButton icon={PlusIcon} label={t('log.add')} onPress={addRecord} />
    </TabHeader>
  );

  const filters = (
    <View style={[styles.filters, hasFixedFilters && styles.fixedFilters]}>
      {query !== null && (
        <TextField
          label={t('log.search')}
          isLabelHidden
          icon={SearchIcon}
          placeholder={t('log.searchPlaceholder')}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <ChipGroup
        label={t('log.typeFilter')}
        options={TYPE_FILTERS.map(value => ({ value, label: t(`records.types.${value}`) }))}
        value={type}
        onChange={setType}
      />
      {!calendarDate && (
        <RangeFilter
          presets={RANGE_PRESETS}
          selection={selection}
          range={range}
          onChange={setSelection}
        />
      )}
    </View>
  );

  const emptyState = (
    <View style={styles.emptyState}>
      <MessagePanel
        icon={NotebookTextIcon}
        title={t('log.emptyTitle')}
        message={t(hasRecords ? 'log.emptyFiltered' : 'log.emptyNoRecords')}
      />
      {!hasRecords && <QuickAddButtons />}
    </View>
  );

  return (
    <Screen isTab header={header}>
      {hasFixedFilters && filters}
      {calendarDate ? (
        <ScrollContent>
          {!hasFixedFilters && filters}
          <MonthCalendar
            days={calendarDays}
            selectedDate={calendarDate}
            onSelect={setCalendarDate}
          />
          <SelectedDay
            days={calendarDays}
            date={calendarDate}
            isFiltered={type !== 'all' || Boolean(query)}
          />
        </ScrollContent>
      ) : (
        <DayList
          days={listDays}
          filterKey={JSON.stringify([type, selection, query])}
          header={hasFixedFilters ? null : filters}
          emptyState={emptyState}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: { gap: 8, paddingBottom: GAP },
  fixedFilters: CONTENT_COLUMN,
  emptyState: { gap: GAP, paddingTop: 32 },
});
