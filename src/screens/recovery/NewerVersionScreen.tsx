import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../features/state/hooks';
import { retryLoad } from '../../features/state/thunks/storageThunks';
import { isLatestCopy } from '../../features/storage/backupFiles';
import { Button } from '../../shared/ui/Button';
import { CircleArrowUpIcon } from '../../shared/ui/icons';
import { useBackups } from '../../widgets/backup/useBackups';
import { MessageScreen } from '../../widgets/layout/MessageScreen';
import type { RootScreenProps } from '../../widgets/navigation/routes';

export const NewerVersionScreen = ({
  navigation,
}: RootScreenProps<'NewerVersion'>): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // One save writes both files. If the copy is readable, the version number itself is corrupt.
  const isLatestCopyReadable = useBackups(isLatestCopy).backups.some(backup => backup.counts);
  const buttons = (
    <>
      <Button label={t('common.tryAgain')} onPress={() => dispatch(retryLoad())} />
      {isLatestCopyReadable && (
        <Button
          variant="plain"
          label={t('backup.title')}
          onPress={() => navigation.navigate('Backups')}
        />
      )}
    </>
  );
  return (
    <MessageScreen
      icon={CircleArrowUpIcon}
      title={t('recovery.newerVersion.title')}
      message={t('recovery.newerVersion.message')}
      buttons={buttons}
    />
  );
};
