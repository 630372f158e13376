import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/ui/Button';
import { LifeBuoyIcon } from '../../shared/ui/icons';
import { MessageScreen } from '../../widgets/layout/MessageScreen';
import { useRootNavigation } from '../../widgets/navigation/routes';

export const RenderErrorScreen = ({ onRetry }: { onRetry: () => void }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const buttons = (
    <>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
      <Button
        variant="secondary"
        label={t('backup.title')}
        onPress={() => navigation.navigate('Backups')}
      />
    </>
  );
  return (
    <MessageScreen
      icon={LifeBuoyIcon}
      title={t('recovery.renderError.title')}
      message={t('recovery.renderError.message')}
      buttons={buttons}
    />
  );
};
