import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../features/state/hooks';
import { wipeAllData } from '../../features/state/thunks/storageThunks';
import { Button } from '../../shared/ui/Button';
import { TrashIcon } from '../../shared/ui/icons';
import { MessageScreen } from '../../widgets/layout/MessageScreen';

export const WipeIncompleteScreen = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const button = <Button label={t('common.tryAgain')} onPress={() => dispatch(wipeAllData())} />;
  return (
    <MessageScreen
      icon={TrashIcon}
      title={t('wipe.incompleteTitle')}
      message={t('wipe.incompleteMessage')}
      buttons={button}
    />
  );
};
