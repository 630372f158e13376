import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../features/state/hooks';
import { selectDisplayContext } from '../../features/state/selectors';
import { joinWithCommas, joinWithDots } from '../../shared/text/joinText';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { IconLabel } from '../../shared/ui/IconLabel';
import { CircleAlertIcon } from '../../shared/ui/icons';
import { LIST_ROW_LAYOUT } from '../../shared/ui/ListRow';
import { useIsLargeText } from '../../shared/ui/useLayoutMetrics';
import { describeBackupTime } from './backupDescriptions';
import type { CheckedBackup } from './useBackups';

type BackupRowProps = { backup: CheckedBackup; onRestore: () => void };

export const BackupRow = ({ backup, onRestore }: BackupRowProps): ReactElement => {
  const { t } = useTranslation();
  const context = useAppSelector(selectDisplayContext);
  const isLargeText = useIsLargeText();
  const timeText = describeBackupTime(backup, context);
  const { counts, sizeBytes } = backup;
  return (
    <View style={styles.row}>
      <View accessible style={isLargeText ? styles.fullWidthTexts : styles.texts}>
        <AppText weight="medium">{timeText}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinWithDots(
            counts?.doses,
            counts?.bodyDays,
            context.formatter.formatFileSize(sizeBytes),
          )}
        </AppText>
      </View>
      {counts ? (
        <Button
          layout="compact"
          variant="secondary"
          label={t('backup.restore')}
          accessibleName={joinWithCommas(t('backup.restore'), timeText)}
          onPress={onRestore}
        />
      ) : (
        <IconLabel icon={CircleAlertIcon} color="error" text={t('backup.damaged')} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { ...LIST_ROW_LAYOUT, flexWrap: 'wrap', gap: 8, paddingVertical: 14 },
  texts: { flex: 1 },
  fullWidthTexts: { width: '100%' },
});
