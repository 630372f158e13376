import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADII } from '../../shared/theme/metrics';
import { createStylesHook } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';
import { Button, ButtonRow } from '../../shared/ui/Button';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

type ExportProgressProps = {
  /** Undefined while no page is being captured. */
  pageIndex: number | undefined;
  pageCount: number;
  onCancel: () => void;
};

export const ExportProgress = ({
  pageIndex,
  pageCount,
  onCancel,
}: ExportProgressProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(t('export.creating'));
  const pageNumber = pageIndex === undefined ? 0 : pageIndex + 1;
  const label = pageNumber > 0 ? t('report.page', { pageNumber, pageCount }) : t('export.creating');
  return (
    <ButtonRow>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={pageCount}
        aria-valuenow={pageNumber}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * pageNumber) / pageCount}%` }]} />
        <AppText variant="button" color="accent" isCentered>
          {label}
        </AppText>
      </View>
      <Button layout="compact" variant="neutral" label={t('common.cancel')} onPress={onCancel} />
    </ButtonRow>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    track: {
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: CONTROL_HEIGHT,
      borderRadius: RADII.control,
      overflow: 'hidden',
      backgroundColor: palette.card,
    },
    fill: { position: 'absolute', top: 0, bottom: 0, backgroundColor: palette.accentTint },
  }),
);
