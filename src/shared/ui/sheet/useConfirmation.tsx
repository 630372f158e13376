import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Button, ButtonRow } from '../Button';
import { useOpenSheet } from './SheetHost';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
};

/** Returns a function that asks a question in a sheet and resolves to whether it was confirmed. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return useCallback(
    async ({ title, message, confirmLabel, isDestructive }) => {
      const isConfirmed = await openSheet<boolean>(title, closeSheet => (
        <>
          <AppText variant="label" color="textSecondary" style={styles.message}>
            {message}
          </AppText>
          <ButtonRow>
            <Button
              layout="row"
              variant="neutral"
              label={t('common.cancel')}
              onPress={closeSheet}
            />
            <Button
              layout="row"
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => closeSheet(true)}
            />
          </ButtonRow>
        </>
      ));
      return isConfirmed ?? false;
    },
    [openSheet, t],
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: 8 },
});
