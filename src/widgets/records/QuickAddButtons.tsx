import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../shared/dates/localDate';
import { Button, ButtonRow } from '../../shared/ui/Button';
import { PlusIcon } from '../../shared/ui/icons';
import { useRootNavigation } from '../navigation/routes';

/** Opens the dose form or the body form, on `date` or else today. */
export const QuickAddButtons = ({ date }: { date?: LocalDate }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ButtonRow>
      <Button
        layout="row"
        icon={PlusIcon}
        label={t('dose.newTitle')}
        onPress={() => navigation.navigate('DoseForm', { date })}
      />
      <Button
        layout="row"
        variant="secondary"
        icon={PlusIcon}
        label={t('body.newTitle')}
        onPress={() => navigation.navigate('BodyForm', { date })}
      />
    </ButtonRow>
  );
};
