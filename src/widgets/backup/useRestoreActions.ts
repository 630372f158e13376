import { useTranslation } from 'react-i18next';
import type { Records } from '../../features/records/model';
import {
  useAppDispatch,
  useAppSelector,
  useDevice,
  useFormatter,
} from '../../features/state/hooks';
import { selectLoadStatus, selectRecords } from '../../features/state/selectors';
import { hideErrorToast, showErrorToast } from '../../features/state/slices/toastSlice';
import { readBackup, restoreRecords } from '../../features/state/thunks/storageThunks';
import type { BackupFile } from '../../features/storage/backupFiles';
import type { ParsedFile } from '../../features/storage/fileFormat';
import { MAX_BACKUP_FILE_BYTES, pickBackupFile } from '../../features/storage/pickBackupFile';
import { useExclusiveTask } from '../../shared/async/useExclusiveTask';
import { useConfirmation } from '../../shared/ui/sheet/useConfirmation';
import { describeCounts } from './backupDescriptions';

type RestoreActions = {
  restoreFromFile: () => Promise<void>;
  /** `isConfirmed` skips the question, for a screen that already displays what will be restored. */
  restoreBackup: (backup: BackupFile, options?: { isConfirmed: boolean }) => Promise<void>;
};

export function useRestoreActions(): RestoreActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { pickFile } = useDevice();
  const requestConfirmation = useConfirmation();
  const { runTask } = useExclusiveTask();
  const currentRecords = useAppSelector(selectRecords);
  const isDataFileReadable = useAppSelector(selectLoadStatus) === 'ready';

  function describeConsequence(): string {
    const { plans, doses, bodyDays } = currentRecords;
    if (!isDataFileReadable) {
      return t('backup.confirm.damagedKept');
    }
    return plans.length + doses.length + bodyDays.length === 0
      ? t('backup.confirm.nothingReplaced')
      : t('backup.confirm.replaces', { doseCount: doses.length, bodyDayCount: bodyDays.length });
  }

  function confirmRestore(title: string, records: Records): Promise<boolean> {
    const message = `${t('backup.confirm.contents', describeCounts(records))} ${describeConsequence()}`;
    return requestConfirmation({ title, message, confirmLabel: t('backup.restore') });
  }

  async function restoreParsedFile(
    { records, error }: ParsedFile,
    question: string | null,
  ): Promise<void> {
    if (!records) {
      const maxSize = formatter.formatFileSize(MAX_BACKUP_FILE_BYTES);
      dispatch(
        showErrorToast({
          text: t('backup.refused', { cause: t(`backup.errors.${error}`, { maxSize }) }),
        }),
      );
      return;
    }
    dispatch(hideErrorToast());
    if (question === null || (await confirmRestore(question, records))) {
      await dispatch(restoreRecords(records, t('backup.restored')));
    }
  }

  return {
    restoreFromFile: () =>
      runTask(async () => {
        const file = await pickBackupFile(pickFile);
        if (file) {
          await restoreParsedFile(file, t('backup.confirm.fileTitle'));
        }
      }),
    restoreBackup: (backup, options) =>
      runTask(async () => {
        const question = t('backup.confirm.backupTitle', {
          dateTime: formatter.formatDateTime(backup.createdAt),
        });
        await restoreParsedFile(
          await dispatch(readBackup(backup)),
          options?.isConfirmed ? null : question,
        );
      }),
  };
}
