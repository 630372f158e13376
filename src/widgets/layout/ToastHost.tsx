import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../features/state/hooks';
import { selectCanUndo, selectIsToastPersistent } from '../../features/state/selectors';
import { hideToast } from '../../features/state/slices/toastSlice';
import { undoLastChange } from '../../features/state/thunks/commitThunks';
import { CONTROL_HEIGHT, GAP, RADII } from '../../shared/theme/metrics';
import { createStylesHook } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';
import { FadePressable } from '../../shared/ui/FadePressable';
import { Icon } from '../../shared/ui/Icon';
import { IconButton } from '../../shared/ui/IconButton';
import { CheckIcon, CircleAlertIcon, CloseIcon } from '../../shared/ui/icons';

export const ToastHost = (): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const canUndo = useAppSelector(selectCanUndo);
  const isPersistent = useAppSelector(selectIsToastPersistent);
  if (!toast) {
    return null;
  }

  const isError = toast.tone === 'error';
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.toast, isError && styles.error, !isPersistent && styles.passive]}
    >
      <Icon source={isError ? CircleAlertIcon : CheckIcon} color="onFill" />
      <View style={styles.content}>
        <AppText variant="label" color="onFill" style={styles.text}>
          {toast.text}
        </AppText>
        {canUndo && (
          <FadePressable onPress={() => dispatch(undoLastChange())} style={styles.undo}>
            <AppText variant="label" weight="bold" color="onFill">
              {t('common.undo')}
            </AppText>
          </FadePressable>
        )}
      </View>
      {isPersistent && (
        <IconButton
          icon={CloseIcon}
          color="onFill"
          label={t('common.dismiss')}
          onPress={() => dispatch(hideToast())}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: CONTROL_HEIGHT,
      paddingLeft: 16,
      paddingRight: 4,
      borderRadius: RADII.control,
      backgroundColor: palette.text,
    },
    error: { backgroundColor: palette.error },
    passive: { pointerEvents: 'none' },
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      marginLeft: GAP,
    },
    text: { paddingVertical: 10 },
    undo: { justifyContent: 'center', minHeight: CONTROL_HEIGHT, minWidth: CONTROL_HEIGHT },
  }),
);
