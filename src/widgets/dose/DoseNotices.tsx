import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DoseDraft } from '../../features/entry/doseDraft';
import { describeAmount } from '../../features/records/descriptions';
import { listDosesInRange } from '../../features/records/doses';
import { useAppSelector, useFormatter } from '../../features/state/hooks';
import { selectDoses } from '../../features/state/selectors';
import { toLocalTime } from '../../shared/dates/localDate';
import { joinWithCommas } from '../../shared/text/joinText';
import { Notice } from '../../shared/ui/Notice';

/** States the other doses of the draft's day, and the zone of a dose entered elsewhere. */
export const DoseNotices = ({ draft }: { draft: DoseDraft }): ReactElement => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sameDayDoses = listDosesInRange(useAppSelector(selectDoses), {
    start: draft.date,
    end: draft.date,
  })
    .filter(dose => dose.id !== draft.id)
    .map(dose =>
      t('dose.amountAtTime', {
        amount: describeAmount(dose.amountMg, formatter),
        time: formatter.formatTime(toLocalTime(dose.takenAt)),
      }),
    );

  return (
    <>
      {sameDayDoses.length > 0 && (
        <Notice isAnnounced text={t('dose.sameDay', { doses: joinWithCommas(...sameDayDoses) })} />
      )}
      {draft.initialTimeZone !== draft.currentTimeZone && (
        <Notice
          text={t('dose.otherZone', {
            enteredZone: draft.initialTimeZone,
            currentZone: draft.currentTimeZone,
          })}
        />
      )}
    </>
  );
};
