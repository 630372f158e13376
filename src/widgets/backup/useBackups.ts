import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../features/state/hooks';
import { selectRecords } from '../../features/state/selectors';
import { listBackups, readBackup } from '../../features/state/thunks/storageThunks';
import type { BackupFile } from '../../features/storage/backupFiles';
import { describeCounts, type CountTexts } from './backupDescriptions';

/** `counts` is undefined if the backup failed its check. */
export type CheckedBackup = BackupFile & { counts: CountTexts | undefined };

type BackupsState = { status: 'loading' | 'loaded' | 'failed'; backups: CheckedBackup[] };

/**
 * Lists and checks the backups, newest first, and again after each change of the records.
 * Only those that `isIncluded` accepts are read; it must keep its identity between renders.
 */
export function useBackups(
  isIncluded?: (backup: BackupFile) => boolean,
): BackupsState & { reloadBackups: () => void } {
  const dispatch = useAppDispatch();
  const currentRecords = useAppSelector(selectRecords);
  const [reloadCount, setReloadCount] = useState(0);
  const [state, setState] = useState<BackupsState>({ status: 'loading', backups: [] });

  useEffect(() => {
    let isCurrent = true;

    async function checkBackups(): Promise<void> {
      const backups: CheckedBackup[] = [];
      const files = await dispatch(listBackups());
      for (const file of isIncluded ? files.filter(isIncluded) : files) {
        const { records } = await dispatch(readBackup(file));
        if (!isCurrent) {
          return;
        }
        backups.push({ ...file, counts: records && describeCounts(records) });
      }
      setState({ status: 'loaded', backups });
    }

    checkBackups().catch(() => setState({ status: 'failed', backups: [] }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isIncluded, currentRecords, reloadCount]);

  return { ...state, reloadBackups: () => setReloadCount(reloadCount + 1) };
}
