import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/ui/Button';
import { TrashIcon } from '../../shared/ui/icons';

type EntryButtonsProps = {
  isSaveDisabled: boolean;
  onSave: () => void;
  onSaveAndAddAnother?: () => void;
  onDelete?: () => void;
};

/** The footer buttons of a form. An omitted handler hides its button. */
export const EntryButtons = ({
  isSaveDisabled,
  onSave,
  onSaveAndAddAnother,
  onDelete,
}: EntryButtonsProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      {onDelete && (
        <Button
          layout="row"
          variant="dangerTint"
          icon={TrashIcon}
          label={t('common.delete')}
          onPress={onDelete}
        />
      )}
      {onSaveAndAddAnother && (
        <Button
          layout="row"
          variant="secondary"
          label={t('forms.saveAndAddAnother')}
          isDisabled={isSaveDisabled}
          onPress={onSaveAndAddAnother}
        />
      )}
      <Button layout="row" label={t('forms.save')} isDisabled={isSaveDisabled} onPress={onSave} />
    </>
  );
};
