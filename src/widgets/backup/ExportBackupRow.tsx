import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../features/state/hooks';
import { selectRecords, selectToday } from '../../features/state/selectors';
import { serializeRecords } from '../../features/storage/fileFormat';
import { SmartphoneIcon } from '../../shared/ui/icons';
import { ListRow } from '../../shared/ui/ListRow';
import { useExportTask } from '../export/useExportTask';

export const ExportBackupRow = (): ReactElement => {
  const { t } = useTranslation();
  const records = useAppSelector(selectRecords);
  const today = useAppSelector(selectToday);
  const { exportFile } = useExportTask();
  const exportBackup = (): Promise<void> =>
    exportFile({ label: `backup-${today}`, extension: 'json' }, appendChunk =>
      appendChunk(btoa(serializeRecords(records))),
    );
  return <ListRow icon={SmartphoneIcon} label={t('backup.exportFile')} onPress={exportBackup} />;
};
