import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listUpcomingPlannedInstants, type Schedule } from '../../features/schedule/plannedDates';
import { useFormatter } from '../../features/state/hooks';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { IconLabel } from '../../shared/ui/IconLabel';
import { CalendarClockIcon } from '../../shared/ui/icons';

const PREVIEW_COUNT = 3;

export const PlannedDatesPreview = ({ schedule }: { schedule: Schedule }): ReactElement => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card>
      <AppText role="heading" variant="label" color="textSecondary">
        {t('plan.preview')}
      </AppText>
      {listUpcomingPlannedInstants(schedule, Date.now(), PREVIEW_COUNT).map(instant => (
        <IconLabel
          key={instant}
          icon={CalendarClockIcon}
          text={formatter.formatDateTime(instant)}
        />
      ))}
    </Card>
  );
};
