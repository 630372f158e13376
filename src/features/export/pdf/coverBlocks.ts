import { t } from 'i18next';
import { toLocalDate } from '../../../shared/dates/localDate';
import { buildLogoShapes } from '../../../shared/drawing/logo';
import { createTextShape, type Frame } from '../../../shared/drawing/shapes';
import { joinWithCommas, joinWithDots } from '../../../shared/text/joinText';
import { describeAmount } from '../../records/descriptions';
import { findById } from '../../records/identity';
import { RECORD_TYPES, type Dose } from '../../records/model';
import type { Block } from './pageFlow';
import { REPORT_DATE_STYLE, type ReportInput } from './reportInput';
import { createTableBlocks, type Table } from './tableBlocks';
import { createTextBlock, TEXT_STYLES } from './textBlocks';

const LOGO_SIZE = 18;

type AmountRun = { first: Dose; last: Dose; doseCount: number };

/** Groups consecutive doses that have the same amount, route and plan. */
function listAmountRuns(doses: readonly Dose[]): AmountRun[] {
  const runs: AmountRun[] = [];
  for (const dose of doses) {
    const run = runs.at(-1);
    if (
      run?.last.amountMg === dose.amountMg &&
      run.last.route === dose.route &&
      run.last.planId === dose.planId
    ) {
      run.last = dose;
      run.doseCount += 1;
    } else {
      runs.push({ first: dose, last: dose, doseCount: 1 });
    }
  }
  return runs;
}

function buildPlanTable(doses: readonly Dose[], { plans, formatter }: ReportInput): Table {
  const linkedPlanIds = new Set(doses.map(dose => dose.planId));
  return {
    title: t('report.plans'),
    columns: [
      { title: t('plan.name'), widthPercent: 26 },
      { title: t('records.route'), widthPercent: 11 },
      { title: t('plan.usualDose'), widthPercent: 14 },
      { title: t('plan.interval'), widthPercent: 11 },
      { title: t('report.anchor'), widthPercent: 26 },
      { title: t('report.status'), widthPercent: 12 },
    ],
    rows: plans
      .filter(plan => plan.status === 'active' || linkedPlanIds.has(plan.id))
      .map(plan => [
        plan.name,
        t(`records.routes.${plan.route}`),
        describeAmount(plan.usualDoseMg, formatter),
        t('report.days', { count: plan.intervalDays }),
        formatter.formatDateTime(plan.anchorAt, REPORT_DATE_STYLE),
        t(`records.planStatus.${plan.status}`),
      ]),
  };
}

function buildAmountTable(doses: readonly Dose[], { plans, formatter }: ReportInput): Table {
  const routeNames = t('records.routes', { returnObjects: true });
  return {
    title: t('report.amounts'),
    columns: [
      { title: t('dates.range.start'), widthPercent: 17 },
      { title: t('dates.range.end'), widthPercent: 17 },
      { title: t('plan.title'), widthPercent: 30 },
      { title: t('records.route'), widthPercent: 12 },
      { title: t('dose.amount'), widthPercent: 14, isNumeric: true },
      { title: t('export.types.dose'), widthPercent: 10, isNumeric: true },
    ],
    rows: listAmountRuns(doses).map(({ first, last, doseCount }) => [
      formatter.formatDate(toLocalDate(first.takenAt), REPORT_DATE_STYLE),
      formatter.formatDate(toLocalDate(last.takenAt), REPORT_DATE_STYLE),
      findById(plans, first.planId)?.name ?? '',
      routeNames[first.route],
      describeAmount(first.amountMg, formatter),
      String(doseCount),
    ]),
  };
}

function getReportTitle({ types }: ReportInput): string {
  if (types.length === 1) {
    return t(`report.titles.${types[0]}`);
  }
  if (!types.includes('dose')) {
    return t('report.titles.bodyAndSymptom');
  }
  return t(types.includes('body') ? 'report.titles.doseAndBody' : 'report.titles.doseAndSymptom');
}

/** Plans state an amount and a route, so they appear only if doses are exported. */
export function createCoverBlocks(input: ReportInput, area: Frame): Block[] {
  const { formatter, types, counts } = input;
  const countLabels = RECORD_TYPES.filter(type => types.includes(type)).map(type =>
    t(`report.counts.${type}`, { count: counts[type] }),
  );
  const details = joinWithDots(
    t('report.created', { date: formatter.formatDate(input.today, REPORT_DATE_STYLE) }),
    t('report.timeZone', { timeZone: input.timeZone }),
    joinWithCommas(...countLabels),
  );
  const brand: Block = {
    height: LOGO_SIZE,
    marginTop: 0,
    appendShapes: (shapes, top) =>
      shapes.push(
        ...buildLogoShapes({ x: area.x, y: top }, LOGO_SIZE, TEXT_STYLES.brand.color),
        createTextShape(t('common.appName'), area.x + LOGO_SIZE + 8, top + 13, TEXT_STYLES.brand),
      ),
  };
  const doses = input.days.flatMap(day => day.doses);
  const tables = types.includes('dose')
    ? [buildPlanTable(doses, input), buildAmountTable(doses, input)]
    : [];

  return [
    brand,
    createTextBlock(getReportTitle(input), TEXT_STYLES.title, 12, area),
    createTextBlock(formatter.formatDateRange(input.range), TEXT_STYLES.subtitle, 0, area),
    createTextBlock(details, TEXT_STYLES.note, 4, area),
    ...tables.flatMap(table => createTableBlocks(table, area)),
  ];
}
