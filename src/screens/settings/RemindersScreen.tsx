import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updatePreferences } from '../../features/records/preferences';
import { REMINDER_COUNT } from '../../features/reminders/planReminders';
import {
  useAppDispatch,
  useAppSelector,
  useDevice,
  useFormatter,
} from '../../features/state/hooks';
import { selectActivePlan, selectPreferences } from '../../features/state/selectors';
import { commitChange } from '../../features/state/thunks/commitThunks';
import { setRemindersEnabled, syncReminders } from '../../features/state/thunks/reminderThunks';
import { Button } from '../../shared/ui/Button';
import { ListCard } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { BellIcon, BellOffIcon, CircleAlertIcon, ClockIcon } from '../../shared/ui/icons';
import { ListRow } from '../../shared/ui/ListRow';
import { Notice } from '../../shared/ui/Notice';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { ToggleRow } from '../../shared/ui/ToggleRow';
import { useTimePicker } from '../../widgets/forms/useSystemPicker';
import { StackHeader } from '../../widgets/layout/headers';
import { Screen, ScrollContent } from '../../widgets/layout/Screen';
import type { RootScreenProps } from '../../widgets/navigation/routes';
import { LockScreenPreview } from '../../widgets/reminders/LockScreenPreview';
import { ScheduledReminderList } from '../../widgets/reminders/ScheduledReminderList';

export const RemindersScreen = ({ navigation }: RootScreenProps<'Reminders'>): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifier } = useDevice();
  const { reminderEnabled, reminderTime } = useAppSelector(selectPreferences);
  const activePlan = useAppSelector(selectActivePlan);
  const status = useAppSelector(state => state.reminders);
  const timeText = useFormatter().formatTime(reminderTime);
  const timePicker = useTimePicker(reminderTime, time =>
    dispatch(commitChange(records => updatePreferences(records, { reminderTime: time }))),
  );

  // A reminder may have fired since the list was last computed.
  useEffect(() => {
    dispatch(syncReminders());
  }, [dispatch]);

  return (
    <Screen header={<StackHeader title={t('reminders.title')} />}>
      <ScrollContent>
        <ListCard>
          <ToggleRow
            leading={<Icon source={BellIcon} />}
            label={t('reminders.title')}
            isOn={reminderEnabled}
            onChange={isOn => dispatch(setRemindersEnabled(isOn))}
          />
          <ListRow
            icon={ClockIcon}
            label={t('reminders.timeOfDay')}
            value={timeText}
            onPress={timePicker.openPicker}
          />
        </ListCard>
        {status.isPermissionDenied && (
          <Notice isAnnounced icon={BellOffIcon} text={t('reminders.permissionDenied')}>
            <Button
              variant="plain"
              label={t('reminders.openSettings')}
              onPress={notifier.openNotificationSettings}
            />
          </Notice>
        )}
        {status.hasSchedulingFailed && (
          <Notice
            isAnnounced
            tone="error"
            icon={CircleAlertIcon}
            text={t('reminders.schedulingFailed')}
          >
            <Button
              variant="plain"
              label={t('common.tryAgain')}
              onPress={() => dispatch(syncReminders())}
            />
          </Notice>
        )}
        {!activePlan && (
          <Notice text={t('reminders.noPlan')}>
            <Button
              variant="plain"
              label={t('today.setUpPlan')}
              onPress={() => navigation.navigate('PlanForm')}
            />
          </Notice>
        )}
        {reminderEnabled && !status.allowsExactTiming && (
          <Notice icon={ClockIcon} text={t('reminders.inexact')}>
            <Button
              variant="plain"
              label={t('reminders.allowExact')}
              onPress={notifier.openExactAlarmSettings}
            />
          </Notice>
        )}
        <SectionLabel text={t('reminders.lockScreen')} />
        <LockScreenPreview timeText={timeText} />
        <ScheduledReminderList reminders={status.scheduled} />
        <SectionLabel isFootnote text={t('reminders.footnote', { total: REMINDER_COUNT })} />
      </ScrollContent>
      {timePicker.element}
    </Screen>
  );
};
