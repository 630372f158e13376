import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimelineDay } from '../../features/records/timeline';
import { useAppSelector, useFormatter } from '../../features/state/hooks';
import { selectToday } from '../../features/state/selectors';
import { findByDate } from '../../shared/dates/dateRange';
import type { LocalDate } from '../../shared/dates/localDate';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { QuickAddButtons } from '../records/QuickAddButtons';
import { DayGroup } from './DayGroup';

type SelectedDayProps = { days: readonly TimelineDay[]; date: LocalDate; isFiltered: boolean };

/** The records of the calendar's selected day, with buttons that add one on that date. */
export const SelectedDay = ({ days, date, isFiltered }: SelectedDayProps): ReactElement => {
  const { t } = useTranslation();
  const dateText = useFormatter().formatDate(date, { weekday: 'long', month: 'long' });
  const today = useAppSelector(selectToday);
  const day = findByDate(days, date);
  return (
    <>
      {day ? (
        <DayGroup key={date} day={day} />
      ) : (
        <Card>
          <AppText variant="label" color="textSecondary" isCentered>
            {t(isFiltered ? 'log.noMatchOnDay' : 'log.emptyDay', { date: dateText })}
          </AppText>
        </Card>
      )}
      {date <= today && <QuickAddButtons date={date} />}
    </>
  );
};
