import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { SymptomDraft } from '../../features/entry/bodyDraft';
import { SEVERITIES } from '../../features/records/model';
import { joinWithCommas } from '../../shared/text/joinText';
import { CARD_PADDING, GAP } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button, ButtonRow } from '../../shared/ui/Button';
import type { FieldError } from '../../shared/ui/fieldError';
import { IconButton } from '../../shared/ui/IconButton';
import { HistoryIcon, TrashIcon } from '../../shared/ui/icons';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { TextField } from '../../shared/ui/TextField';

type SymptomRowProps = {
  symptom: SymptomDraft;
  error: FieldError | undefined;
  suggestions: string[];
  shouldAutoFocus: boolean;
  onFocus: () => void;
  onChange: (symptom: SymptomDraft) => void;
  onRemove: () => void;
};

export const SymptomRow = ({
  symptom,
  error,
  suggestions,
  shouldAutoFocus,
  onFocus,
  onChange,
  onRemove,
}: SymptomRowProps): ReactElement => {
  const { t } = useTranslation();
  const severityOptions = SEVERITIES.map(severity => ({
    value: severity,
    label: String(severity),
    accessibleName: t('body.severityOption', { severity }),
  }));

  const acceptSuggestion = (name: string): void => {
    onChange({ ...symptom, name });
    Keyboard.dismiss();
  };

  return (
    <View style={styles.symptom}>
      <View style={styles.nameRow}>
        <View style={styles.name}>
          <TextField
            label={t('body.symptomName')}
            isLabelHidden
            placeholder={t('body.symptomName')}
            autoFocus={shouldAutoFocus}
            value={symptom.name}
            error={error}
            onFocus={onFocus}
            onChangeText={name => onChange({ ...symptom, name })}
          />
        </View>
        <IconButton
          icon={TrashIcon}
          color="textSecondary"
          label={joinWithCommas(t('body.removeSymptom'), symptom.name.trim())}
          onPress={onRemove}
        />
      </View>
      {suggestions.length > 0 && (
        <ButtonRow>
          {suggestions.map(name => (
            <Button
              key={name}
              layout="compact"
              variant="secondary"
              icon={HistoryIcon}
              label={name}
              onPress={() => acceptSuggestion(name)}
            />
          ))}
        </ButtonRow>
      )}
      <View style={styles.severityRow}>
        <AppText aria-hidden variant="label" color="textSecondary" style={styles.severityLabel}>
          {t('body.severity')}
        </AppText>
        <SegmentedControl
          label={t('body.severity')}
          options={severityOptions}
          value={symptom.severity}
          onChange={severity => onChange({ ...symptom, severity })}
          style={styles.severity}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  symptom: { gap: 8 },
  nameRow: { flexDirection: 'row', gap: 4 },
  name: { flex: 1 },
  severityRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
    rowGap: 6,
  },
  severityLabel: { paddingLeft: CARD_PADDING },
  severity: { flexGrow: 1 },
});
