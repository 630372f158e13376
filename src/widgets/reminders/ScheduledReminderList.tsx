import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScheduledReminder } from '../../features/reminders/planReminders';
import { useFormatter } from '../../features/state/hooks';
import { toLocalDate } from '../../shared/dates/localDate';
import { Card } from '../../shared/ui/Card';
import { IconLabel } from '../../shared/ui/IconLabel';
import { BellIcon } from '../../shared/ui/icons';
import { SectionLabel } from '../../shared/ui/SectionLabel';

type ScheduledReminderListProps = { reminders: readonly ScheduledReminder[] };

export const ScheduledReminderList = ({
  reminders,
}: ScheduledReminderListProps): ReactElement | null => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dateTexts = reminders.map(({ fireAt }) =>
    formatter.formatDate(toLocalDate(fireAt), { weekday: 'short' }),
  );
  return dateTexts.length === 0 ? null : (
    <>
      <SectionLabel text={t('reminders.scheduledThrough', { date: dateTexts.at(-1) })} />
      <Card style={styles.grid}>
        {dateTexts.map(text => (
          <IconLabel key={text} icon={BellIcon} text={text} style={styles.cell} />
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingVertical: 12 },
  cell: { minWidth: '50%', paddingVertical: 10, paddingLeft: 8 },
});
