import { t } from 'i18next';
import { createTextShape, type Frame } from '../../../shared/drawing/shapes';
import { MEASUREMENTS } from '../../records/measurements';
import { layoutLineChart } from '../../trends/chartLayout';
import {
  buildMeasurementSeries,
  buildSymptomSeries,
  computeFigures,
  FIGURE_NAMES,
  listDoseDays,
  type SeriesPoint,
} from '../../trends/series';
import { mergeBlocks, type Block } from './pageFlow';
import { getMeasurementTitle } from './recordTables';
import type { ReportInput } from './reportInput';
import { createTableBlocks, type Table } from './tableBlocks';
import { createTextBlock, TEXT_STYLES } from './textBlocks';

type TitledSeries = { title: string; points: SeriesPoint[] };

const CHART_HEIGHT = 130;
const CHART_TITLE_HEIGHT = 14;
const CHART_GAP = 18;
const BLOCK_MARGIN = 14;

function buildFigureTable(series: TitledSeries[], { formatter }: ReportInput): Table {
  return {
    title: t('report.summary'),
    columns: [
      { title: '', widthPercent: 30 },
      ...FIGURE_NAMES.map(name => ({
        title: t(`trends.figures.${name}`),
        widthPercent: 14,
        isNumeric: true,
      })),
    ],
    rows: series.map(({ title, points }) => {
      const { first, last, min, max, change } = computeFigures(points);
      return [
        title,
        ...[first, last, min, max].map(formatter.formatNumber),
        formatter.formatSignedNumber(change),
      ];
    }),
  };
}

function buildSymptomCountTable({ days }: ReportInput): Table {
  return {
    title: t('report.symptomCounts'),
    columns: [
      { title: t('records.types.symptom'), widthPercent: 80 },
      { title: t('trends.modes.entries'), widthPercent: 20, isNumeric: true },
    ],
    rows: buildSymptomSeries(days).map(({ name, points }) => [name, String(points.length)]),
  };
}

function createChartBlock(
  series: TitledSeries[],
  { days, range, formatter }: ReportInput,
  area: Frame,
): Block {
  const width = (area.width - CHART_GAP * (series.length - 1)) / series.length;
  const style = TEXT_STYLES.body;
  return {
    height: CHART_TITLE_HEIGHT + CHART_HEIGHT,
    marginTop: BLOCK_MARGIN,
    appendShapes: (shapes, top) => {
      const doseDays = listDoseDays(days);
      series.forEach(({ title, points }, index) => {
        const x = area.x + index * (width + CHART_GAP);
        const frame = { x, y: top + CHART_TITLE_HEIGHT, width, height: CHART_HEIGHT };
        const chart = layoutLineChart(points, doseDays, {
          frame,
          range,
          formatter,
          fontSize: style.size,
        });
        shapes.push(createTextShape(title, x, top + style.size, style), ...chart.shapes);
      });
    },
  };
}

/** Returns the trend figures with their charts, the symptom counts and the disclaimer. */
export function createSummaryBlocks(input: ReportInput, area: Frame): Block[] {
  const series = MEASUREMENTS.map(measurement => ({
    title: getMeasurementTitle(measurement, input.units),
    points: buildMeasurementSeries(input.days, measurement, input.units),
  })).filter(({ points }) => points.length > 0);
  const chartedSeries = series.filter(({ points }) => points.length > 1);

  const trendBlocks = createTableBlocks(buildFigureTable(series, input), area);
  if (chartedSeries.length > 0) {
    trendBlocks.push(createChartBlock(chartedSeries, input, area));
  }
  const hasDoseMarkers = chartedSeries.length > 0 && input.counts.dose > 0;
  const disclaimer = `${hasDoseMarkers ? `${t('report.doseMarkers')} ` : ''}${t('report.disclaimer')}`;

  return [
    ...(trendBlocks.length > 0 ? [mergeBlocks(trendBlocks)] : []),
    ...createTableBlocks(buildSymptomCountTable(input), area),
    createTextBlock(disclaimer, TEXT_STYLES.note, BLOCK_MARGIN, area),
  ];
}
