import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MEASUREMENTS } from '../../features/records/measurements';
import { useAppSelector, useDateRange } from '../../features/state/hooks';
import { selectTimeline } from '../../features/state/selectors';
import { listDoseDays } from '../../features/trends/series';
import { sliceByDate, type RangePreset } from '../../shared/dates/dateRange';
import { Button } from '../../shared/ui/Button';
import { ChipGroup } from '../../shared/ui/Chip';
import { PlusIcon } from '../../shared/ui/icons';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { MeasurementCard } from '../../widgets/charts/MeasurementCard';
import { SymptomCard } from '../../widgets/charts/SymptomCard';
import { TabHeader } from '../../widgets/layout/headers';
import { Screen, ScrollContent } from '../../widgets/layout/Screen';
import type { TabScreenProps } from '../../widgets/navigation/routes';

const RANGE_PRESETS: RangePreset[] = ['30d', '90d', '1y', 'all'];
const MODES = ['entries', 'weekly'] as const;

export const TrendsScreen = ({ navigation }: TabScreenProps<'Trends'>): ReactElement => {
  const { t } = useTranslation();
  const timeline = useDeferredValue(useAppSelector(selectTimeline));
  const [preset, setPreset] = useState<RangePreset>('30d');
  const [mode, setMode] = useState<(typeof MODES)[number]>('entries');
  const range = useDateRange({ kind: preset });
  const days = useMemo(() => sliceByDate(timeline, range), [timeline, range]);
  const doseDays = useMemo(() => listDoseDays(days), [days]);
  const rangeOptions = RANGE_PRESETS.map(value => ({
    value,
    label: value === 'all' ? t('trends.allRange') : t(`dates.range.${value}`),
  }));

  return (
    <Screen isTab header={<TabHeader title={t('trends.title')} />}>
      <ScrollContent>
        <SegmentedControl
          label={t('dates.range.label')}
          options={rangeOptions}
          value={preset}
          onChange={setPreset}
        />
        <ChipGroup
          label={t('trends.mode')}
          options={MODES.map(value => ({ value, label: t(`trends.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {MEASUREMENTS.map(measurement => (
          <MeasurementCard
            key={measurement}
            measurement={measurement}
            days={days}
            doseDays={doseDays}
            range={range}
            isWeekly={mode === 'weekly'}
          />
        ))}
        <SymptomCard days={days} range={range} />
        {!days.some(day => day.bodyDay) && (
          <Button
            variant="secondary"
            icon={PlusIcon}
            label={t('body.newTitle')}
            onPress={() => navigation.navigate('BodyForm')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
};
