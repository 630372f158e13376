import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildCsv } from '../../features/export/buildCsv';
import { collectExportContent, countRecords, sumCounts } from '../../features/export/exportContent';
import { encodeUtf8Base64, getRangeLabel } from '../../features/export/exportFiles';
import { MAX_PAGE_COUNT } from '../../features/export/pdf/layoutReport';
import { ESTIMATED_PAGE_BYTES, writePdf } from '../../features/export/pdf/writePdf';
import { RECORD_TYPES, type RecordType } from '../../features/records/model';
import { useAppSelector, useDateRange, useFormatter } from '../../features/state/hooks';
import { selectTimeline } from '../../features/state/selectors';
import { sliceByDate, type RangeSelection } from '../../shared/dates/dateRange';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { ListCard } from '../../shared/ui/Card';
import { IconBadge } from '../../shared/ui/IconBadge';
import { LockKeyholeIcon } from '../../shared/ui/icons';
import { Notice } from '../../shared/ui/Notice';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { ToggleRow } from '../../shared/ui/ToggleRow';
import { ExportProgress } from '../../widgets/export/ExportProgress';
import { FormatPicker, type ExportFormat } from '../../widgets/export/FormatPicker';
import { PdfPageView } from '../../widgets/export/PdfPageView';
import { useExportTask } from '../../widgets/export/useExportTask';
import { usePageCapture } from '../../widgets/export/usePageCapture';
import { RangeFilter } from '../../widgets/forms/RangeFilter';
import { StackHeader } from '../../widgets/layout/headers';
import { Screen, ScrollContent } from '../../widgets/layout/Screen';
import type { RootScreenProps } from '../../widgets/navigation/routes';
import { RECORD_TYPE_ICONS } from '../../widgets/records/recordIcons';
import { useReport } from './useReport';

const RANGE_PRESETS = ['30d', '90d', '1y', 'all'] as const;

export const ExportScreen = ({ route: { params } }: RootScreenProps<'Export'>): ReactElement => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const timeline = useAppSelector(selectTimeline);
  const [selection, setSelection] = useState<RangeSelection>(params?.selection ?? { kind: '90d' });
  const [types, setTypes] = useState<readonly RecordType[]>(params?.types ?? RECORD_TYPES);
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const { isExporting, exportFile, cancelExport } = useExportTask();
  const { displayedPage, capturePage, clearPage } = usePageCapture();

  const range = useDateRange(selection);
  const availableCounts = useMemo(
    () => countRecords(sliceByDate(timeline, range)),
    [timeline, range],
  );
  const content = useMemo(
    () => collectExportContent(timeline, range, types),
    [timeline, range, types],
  );
  const isEmpty = sumCounts(content.counts) === 0;
  const report = useReport(format === 'pdf' && !isEmpty ? content : null);
  const canExport = format === 'pdf' ? report !== null : !isEmpty;

  const describeResult = (): string => {
    if (isEmpty) {
      return t(types.length === 0 ? 'export.nothingSelected' : 'export.nothingInRange');
    }
    if (format === 'csv') {
      return t('export.rowCount', { count: sumCounts(content.counts) });
    }
    return report
      ? t('export.estimate', {
          count: report.pageCount,
          size: formatter.formatFileSize(report.pageCount * ESTIMATED_PAGE_BYTES),
        })
      : t('export.tooManyPages', { max: MAX_PAGE_COUNT });
  };

  const createAndShare = (): Promise<void> =>
    exportFile({ label: getRangeLabel(range), extension: format }, (appendChunk, signal) =>
      report
        ? writePdf(
            report,
            (page, pageIndex) => capturePage(page, pageIndex, signal),
            appendChunk,
          ).finally(clearPage)
        : appendChunk(encodeUtf8Base64(buildCsv(content.days))),
    );

  const footer = isExporting ? (
    <ExportProgress
      pageIndex={displayedPage?.pageIndex}
      pageCount={report?.pageCount ?? 1}
      onCancel={cancelExport}
    />
  ) : (
    <>
      <AppText variant="caption" color="textSecondary" isCentered>
        {describeResult()}
      </AppText>
      <Button label={t('export.createAndShare')} isDisabled={!canExport} onPress={createAndShare} />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('export.title')} />} footer={footer}>
      {displayedPage ? (
        <PdfPageView {...displayedPage} />
      ) : (
        <ScrollContent>
          <RangeFilter
            presets={RANGE_PRESETS}
            selection={selection}
            range={range}
            onChange={setSelection}
          />
          <SectionLabel text={formatter.formatDateRange(range)} />
          <ListCard>
            {RECORD_TYPES.map(type => (
              <ToggleRow
                key={type}
                leading={<IconBadge icon={RECORD_TYPE_ICONS[type]} tone={type} size={40} />}
                label={t(`export.types.${type}`)}
                detail={t('records.recordCount', { count: availableCounts[type] })}
                isOn={types.includes(type)}
                onChange={isOn =>
                  setTypes(isOn ? [...types, type] : types.filter(other => other !== type))
                }
              />
            ))}
          </ListCard>
          <FormatPicker value={format} onChange={setFormat} />
          <Notice icon={LockKeyholeIcon} text={t('export.privacy')} />
        </ScrollContent>
      )}
    </Screen>
  );
};
