import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LENGTH_UNITS, WEIGHT_UNITS, type DisplayUnits } from '../../features/records/model';
import { updatePreferences } from '../../features/records/preferences';
import { useAppDispatch, useAppSelector, useFormatter } from '../../features/state/hooks';
import { selectActivePlan, selectPreferences } from '../../features/state/selectors';
import { commitChange } from '../../features/state/thunks/commitThunks';
import { listBackups } from '../../features/state/thunks/storageThunks';
import { isRetainedBackup } from '../../features/storage/backupFiles';
import { ListCard } from '../../shared/ui/Card';
import {
  BellIcon,
  CalendarClockIcon,
  HistoryIcon,
  InfoIcon,
  ShareIcon,
  TrashIcon,
} from '../../shared/ui/icons';
import { ListRow } from '../../shared/ui/ListRow';
import { TabHeader } from '../../widgets/layout/headers';
import { Screen, ScrollContent } from '../../widgets/layout/Screen';
import type { TabScreenProps } from '../../widgets/navigation/routes';
import { UnitRow } from '../../widgets/settings/UnitRow';

export const SettingsScreen = ({ navigation }: TabScreenProps<'Settings'>): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const preferences = useAppSelector(selectPreferences);
  const activePlan = useAppSelector(selectActivePlan);
  const [backupCount, setBackupCount] = useState<number>();

  const refreshBackupCount = useCallback(() => {
    dispatch(listBackups()).then(
      backups => setBackupCount(backups.filter(isRetainedBackup).length),
      () => setBackupCount(undefined),
    );
  }, [dispatch]);
  useFocusEffect(refreshBackupCount);

  const changeUnits = async (units: Partial<DisplayUnits>): Promise<void> => {
    await dispatch(commitChange(records => updatePreferences(records, units)));
    refreshBackupCount();
  };

  const reminderState = preferences.reminderEnabled
    ? t('settings.remindersOn', { time: formatter.formatTime(preferences.reminderTime) })
    : t('settings.remindersOff');
  const backupState =
    backupCount === undefined ? undefined : t('settings.backupCount', { count: backupCount });

  return (
    <Screen isTab header={<TabHeader title={t('settings.title')} />}>
      <ScrollContent>
        <ListCard>
          <UnitRow
            label={t('settings.weightUnit')}
            units={WEIGHT_UNITS}
            value={preferences.weightUnit}
            onChange={weightUnit => changeUnits({ weightUnit })}
          />
          <UnitRow
            label={t('settings.lengthUnit')}
            units={LENGTH_UNITS}
            value={preferences.lengthUnit}
            onChange={lengthUnit => changeUnits({ lengthUnit })}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon={CalendarClockIcon}
            label={t('plan.title')}
            value={activePlan?.name ?? t('plan.none')}
            onPress={() => navigation.navigate('PlanForm')}
          />
          <ListRow
            icon={BellIcon}
            label={t('reminders.title')}
            value={reminderState}
            onPress={() => navigation.navigate('Reminders')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon={ShareIcon}
            label={t('export.title')}
            onPress={() => navigation.navigate('Export')}
          />
          <ListRow
            icon={HistoryIcon}
            label={t('backup.title')}
            value={backupState}
            onPress={() => navigation.navigate('Backups')}
          />
          <ListRow
            icon={InfoIcon}
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon={TrashIcon}
            label={t('wipe.title')}
            isDestructive
            onPress={() => navigation.navigate('ClearData')}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
};
