import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../features/records/limits';
import {
  clampDate,
  type DateRange,
  type RangePreset,
  type RangeSelection,
} from '../../shared/dates/dateRange';
import type { LocalDate } from '../../shared/dates/localDate';
import { Card } from '../../shared/ui/Card';
import { ChipGroup } from '../../shared/ui/Chip';
import { FieldRow } from '../../shared/ui/Field';
import { DateField } from './dateTimeFields';

type RangeFilterProps = {
  presets: readonly RangePreset[];
  selection: RangeSelection;
  /** The dates that `selection` resolves to. "Custom" starts from them. */
  range: DateRange;
  onChange: (selection: RangeSelection) => void;
};

export const RangeFilter = ({
  presets,
  selection,
  range,
  onChange,
}: RangeFilterProps): ReactElement => {
  const { t } = useTranslation();
  const kinds = [...presets, 'custom' as const];

  // Moving one end past the other moves both, so the range is never inverted.
  const changeStart = (date: LocalDate): void => {
    const start = clampDate(date, LIMITS.dates);
    onChange({ kind: 'custom', range: { start, end: start > range.end ? start : range.end } });
  };
  const changeEnd = (date: LocalDate): void => {
    const end = clampDate(date, LIMITS.dates);
    onChange({ kind: 'custom', range: { start: end < range.start ? end : range.start, end } });
  };

  return (
    <>
      <ChipGroup
        label={t('dates.range.label')}
        options={kinds.map(kind => ({ value: kind, label: t(`dates.range.${kind}`) }))}
        value={selection.kind}
        onChange={kind => onChange(kind === 'custom' ? { kind, range } : { kind })}
      />
      {selection.kind === 'custom' && (
        <Card>
          <FieldRow minWidths={[156, 156]}>
            <DateField label={t('dates.range.start')} value={range.start} onChange={changeStart} />
            <DateField label={t('dates.range.end')} value={range.end} onChange={changeEnd} />
          </FieldRow>
        </Card>
      )}
    </>
  );
};
