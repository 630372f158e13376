import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  writeAndShareFile,
  type AppendChunk,
  type ExportFile,
} from '../../features/export/exportFiles';
import { useAppDispatch, useDevice, useRestartLock } from '../../features/state/hooks';
import { hideErrorToast, showErrorToast } from '../../features/state/slices/toastSlice';
import { useExclusiveTask } from '../../shared/async/useExclusiveTask';

type WriteContent = (appendChunk: AppendChunk, signal: AbortSignal) => Promise<void>;

type ExportTask = {
  isExporting: boolean;
  /** Writes and shares a file. A failure shows an error toast; a cancellation shows nothing. */
  exportFile: (name: Omit<ExportFile, 'writeContent'>, writeContent: WriteContent) => Promise<void>;
  cancelExport: () => void;
};

/** Unmounting the calling screen cancels the export. */
export function useExportTask(): ExportTask {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const { isRunning, runTask } = useExclusiveTask();
  const controllerRef = useRef<AbortController>(null);
  useRestartLock(isRunning);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const exportFile: ExportTask['exportFile'] = (name, writeContent) =>
    runTask(async () => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      dispatch(hideErrorToast());
      try {
        await writeAndShareFile(device, {
          ...name,
          writeContent: async appendChunk => {
            await writeContent(appendChunk, signal);
            if (signal.aborted) {
              throw new Error('signal was aborted before the file was shared');
            }
          },
        });
      } catch {
        if (!signal.aborted) {
          dispatch(showErrorToast({ text: t('export.failed') }));
        }
      }
    });

  return { isExporting: isRunning, exportFile, cancelExport: () => controllerRef.current?.abort() };
}
