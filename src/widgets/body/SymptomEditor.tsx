import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createSymptomDraft, type SymptomDraft } from '../../features/entry/bodyDraft';
import { createSymptomSuggester } from '../../features/entry/symptomSuggestions';
import { useAppSelector } from '../../features/state/hooks';
import { selectSymptoms } from '../../features/state/selectors';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card, Divider } from '../../shared/ui/Card';
import type { FieldError } from '../../shared/ui/fieldError';
import { PlusIcon } from '../../shared/ui/icons';
import { SymptomRow } from './SymptomRow';

type SymptomEditorProps = {
  symptoms: SymptomDraft[];
  errors: (FieldError | undefined)[];
  onChange: (symptoms: SymptomDraft[]) => void;
};

export const SymptomEditor = ({ symptoms, errors, onChange }: SymptomEditorProps): ReactElement => {
  const { t } = useTranslation();
  const savedSymptoms = useAppSelector(selectSymptoms);
  const suggestNames = useMemo(() => createSymptomSuggester(savedSymptoms), [savedSymptoms]);
  // Not cleared on blur: suggestions that disappeared then would move the control being pressed.
  const [activeRowId, setActiveRowId] = useState<string | null>(null);
  const usedNames = symptoms.map(symptom => symptom.name);

  const addSymptom = (): void => {
    const symptom = createSymptomDraft();
    setActiveRowId(symptom.id);
    onChange([...symptoms, symptom]);
  };

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('body.symptoms')}
      </AppText>
      {symptoms.map((symptom, index) => (
        <Fragment key={symptom.id}>
          {index > 0 && <Divider />}
          <SymptomRow
            symptom={symptom}
            error={errors[index]}
            suggestions={symptom.id === activeRowId ? suggestNames(symptom.name, usedNames) : []}
            shouldAutoFocus={symptom.id === activeRowId}
            onFocus={() => setActiveRowId(symptom.id)}
            onChange={changed =>
              onChange(symptoms.map(other => (other === symptom ? changed : other)))
            }
            onRemove={() => onChange(symptoms.filter(other => other !== symptom))}
          />
        </Fragment>
      ))}
      <Button
        variant="secondary"
        icon={PlusIcon}
        label={t('body.addSymptom')}
        onPress={addSymptom}
      />
    </Card>
  );
};
