import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../features/state/hooks';
import { selectRecords } from '../../features/state/selectors';
import { wipeAllData } from '../../features/state/thunks/storageThunks';
import { Button } from '../../shared/ui/Button';
import { Card, ListCard } from '../../shared/ui/Card';
import { TrashIcon } from '../../shared/ui/icons';
import { MessagePanel } from '../../shared/ui/MessagePanel';
import { TextField } from '../../shared/ui/TextField';
import { describeCounts } from '../../widgets/backup/backupDescriptions';
import { ExportBackupRow } from '../../widgets/backup/ExportBackupRow';
import { FormScreen } from '../../widgets/forms/FormScreen';

export const ClearDataScreen = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectRecords);
  const [typedText, setTypedText] = useState('');
  // A keyboard's word suggestion appends a space.
  const isConfirmed = typedText.trim() === t('wipe.keyword');

  return (
    <FormScreen
      title={t('wipe.title')}
      isModal={false}
      blocker={isConfirmed ? undefined : t('wipe.keywordRequired')}
      buttons={
        <Button
          layout="row"
          variant="danger"
          label={t('wipe.confirm')}
          isDisabled={!isConfirmed}
          onPress={() => dispatch(wipeAllData())}
        />
      }
    >
      <MessagePanel
        icon={TrashIcon}
        tone="error"
        title={t('wipe.heading')}
        message={t('wipe.message', describeCounts(records))}
      />
      <Card>
        <TextField
          label={t('wipe.fieldLabel')}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typedText}
          onChangeText={setTypedText}
        />
      </Card>
      <ListCard>
        <ExportBackupRow />
      </ListCard>
    </FormScreen>
  );
};
