import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../features/state/hooks';
import { selectLoadStatus } from '../../features/state/selectors';
import { isRetainedBackup, RETAINED_BACKUP_COUNT } from '../../features/storage/backupFiles';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card, ListCard } from '../../shared/ui/Card';
import { CircleAlertIcon, FileInputIcon } from '../../shared/ui/icons';
import { ListRow } from '../../shared/ui/ListRow';
import { Notice } from '../../shared/ui/Notice';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { Spinner } from '../../shared/ui/Spinner';
import { BackupRow } from '../../widgets/backup/BackupRow';
import { ExportBackupRow } from '../../widgets/backup/ExportBackupRow';
import { useBackups } from '../../widgets/backup/useBackups';
import { useRestoreActions } from '../../widgets/backup/useRestoreActions';
import { StackHeader } from '../../widgets/layout/headers';
import { Screen, ScrollContent } from '../../widgets/layout/Screen';

export const BackupsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const isDataFileReadable = useAppSelector(selectLoadStatus) === 'ready';

  const { restoreFromFile, restoreBackup } = useRestoreActions();
  // The copy of the latest save equals a readable data file, so it is listed only for recovery.
  const { status, backups, reloadBackups } = useBackups(
    isDataFileReadable ? isRetainedBackup : undefined,
  );

  return (
    <Screen header={<StackHeader title={t('backup.title')} />}>
      <ScrollContent>
        <ListCard>
          {isDataFileReadable && <ExportBackupRow />}
          <ListRow
            icon={FileInputIcon}
            label={t('backup.restoreFromFile')}
            onPress={restoreFromFile}
          />
        </ListCard>
        <Notice text={t('backup.fileNotice')} />
        <SectionLabel text={t('backup.automatic')} />
        {status === 'loading' && <Spinner />}
        {status === 'failed' && (
          <Notice tone="error" icon={CircleAlertIcon} text={t('backup.listFailed')}>
            <Button variant="plain" label={t('common.tryAgain')} onPress={reloadBackups} />
          </Notice>
        )}
        {status === 'loaded' && backups.length === 0 && (
          <Card>
            <AppText color="textSecondary" isCentered>
              {t('backup.none')}
            </AppText>
          </Card>
        )}
        {backups.length > 0 && (
          <ListCard>
            {backups.map(backup => (
              <BackupRow
                key={backup.fileName}
                backup={backup}
                onRestore={() => restoreBackup(backup)}
              />
            ))}
          </ListCard>
        )}
        <SectionLabel isFootnote text={t('backup.footnote', { total: RETAINED_BACKUP_COUNT })} />
      </ScrollContent>
    </Screen>
  );
};
