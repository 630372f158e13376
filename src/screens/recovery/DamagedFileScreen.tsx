import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../features/state/hooks';
import { selectDisplayContext } from '../../features/state/selectors';
import { restoreEmptyRecords, retryLoad } from '../../features/state/thunks/storageThunks';
import { joinWithDots } from '../../shared/text/joinText';
import { BadgeSummary } from '../../shared/ui/BadgeSummary';
import { Button, ButtonRow } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { FileWarningIcon, HistoryIcon } from '../../shared/ui/icons';
import { useConfirmation } from '../../shared/ui/sheet/useConfirmation';
import { Spinner } from '../../shared/ui/Spinner';
import { describeBackupTime } from '../../widgets/backup/backupDescriptions';
import { useBackups } from '../../widgets/backup/useBackups';
import { useRestoreActions } from '../../widgets/backup/useRestoreActions';
import { MessageScreen } from '../../widgets/layout/MessageScreen';
import type { RootScreenProps } from '../../widgets/navigation/routes';

export const DamagedFileScreen = ({ navigation }: RootScreenProps<'DamagedFile'>): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const context = useAppSelector(selectDisplayContext);
  const { status, backups, reloadBackups } = useBackups();
  const { restoreFromFile, restoreBackup } = useRestoreActions();
  const newestValid = backups.find(backup => backup.counts);
  const heading = { icon: FileWarningIcon, title: t('recovery.damaged.title') };

  const retryReading = (): void => {
    dispatch(retryLoad());
    reloadBackups();
  };

  const startEmpty = async (): Promise<void> => {
    const confirmation = {
      title: t('recovery.startEmptyTitle'),
      message: t('recovery.startEmptyMessage'),
      confirmLabel: t('recovery.startEmpty'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      await dispatch(restoreEmptyRecords());
    }
  };

  if (status === 'loading') {
    return (
      <MessageScreen {...heading} message={t('recovery.damaged.checking')} buttons={<Spinner />} />
    );
  }

  if (!newestValid?.counts) {
    const buttons = (
      <>
        <Button label={t('common.tryAgain')} onPress={retryReading} />
        <Button variant="secondary" label={t('backup.restoreFromFile')} onPress={restoreFromFile} />
        <Button variant="plain" label={t('recovery.startEmpty')} onPress={startEmpty} />
      </>
    );
    return (
      <MessageScreen {...heading} message={t('recovery.damaged.noBackup')} buttons={buttons} />
    );
  }

  const buttons = (
    <>
      <Button
        label={t('backup.restore')}
        onPress={() => restoreBackup(newestValid, { isConfirmed: true })}
      />
      <Button
        variant="secondary"
        label={t('recovery.chooseAnother')}
        onPress={() => navigation.navigate('Backups')}
      />
      <ButtonRow>
        <Button
          layout="row"
          variant="plain"
          label={t('backup.restoreFromFile')}
          onPress={restoreFromFile}
        />
        <Button layout="row" variant="plain" label={t('common.tryAgain')} onPress={retryReading} />
      </ButtonRow>
    </>
  );
  return (
    <MessageScreen {...heading} message={t('recovery.damaged.backupReady')} buttons={buttons}>
      <Card>
        <BadgeSummary
          icon={HistoryIcon}
          tone="accent"
          overline={t('recovery.newestValid')}
          title={describeBackupTime(newestValid, context)}
          detail={joinWithDots(newestValid.counts.doses, newestValid.counts.bodyDays)}
        />
      </Card>
    </MessageScreen>
  );
};
