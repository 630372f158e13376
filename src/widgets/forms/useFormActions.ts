import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useRestartLock } from '../../features/state/hooks';
import {
  commitChange,
  type CommitOptions,
  type RecordChange,
} from '../../features/state/thunks/commitThunks';
import { useConfirmation } from '../../shared/ui/sheet/useConfirmation';
import { useRootNavigation } from '../navigation/routes';
import type { ConfirmableChange } from '../records/recordDeletion';

type FormActions = {
  /** Commits a change. On success it calls `onSaved` or, without one, closes the form. */
  submitChange: (
    change: RecordChange,
    options: CommitOptions,
    onSaved?: () => void,
  ) => Promise<void>;
  /** Asks for confirmation, then commits the change and closes the form. */
  confirmAndSubmit: (confirmable: ConfirmableChange) => Promise<void>;
  /** Resolves to whether the user agrees to lose the unsaved changes. */
  confirmDiscard: (message?: string) => Promise<boolean>;
};

/** Saving and leaving, as every form does them. `closeForm` defaults to going back. */
export function useFormActions(hasUnsavedChanges: boolean, closeForm?: () => void): FormActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const requestConfirmation = useConfirmation();
  const isSubmittingRef = useRef(false);
  const [outcome, setOutcome] = useState({ shouldClose: false });

  function confirmDiscard(message: string = t('forms.discard.message')): Promise<boolean> {
    return requestConfirmation({
      title: t('forms.discard.title'),
      message,
      confirmLabel: t('forms.discard.confirm'),
      isDestructive: true,
    });
  }

  async function submitChange(
    change: RecordChange,
    options: CommitOptions,
    onSaved?: () => void,
  ): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    const isSaved = await dispatch(commitChange(change, options));
    if (isSaved) {
      onSaved?.();
    }
    setOutcome({ shouldClose: isSaved && !onSaved });
  }

  async function confirmAndSubmit({
    confirmation,
    change,
    options,
  }: ConfirmableChange): Promise<void> {
    if (await requestConfirmation(confirmation)) {
      await submitChange(change, options);
    }
  }

  // The lock is held from the first change until the form closes, even if a field is cleared again.
  const [wasEdited, setWasEdited] = useState(false);
  if (hasUnsavedChanges && !wasEdited) {
    setWasEdited(true);
  }
  useRestartLock(wasEdited);
  usePreventRemove(hasUnsavedChanges && !outcome.shouldClose, async ({ data }) => {
    if (!isSubmittingRef.current && (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  // Both branches wait for a render: closing needs the guard above to be lifted, and the next
  // submission must see the draft that `onSaved` set.
  const leaveForm = useEffectEvent(closeForm ?? navigation.goBack);
  useEffect(() => {
    if (outcome.shouldClose) {
      leaveForm();
    } else {
      isSubmittingRef.current = false;
    }
  }, [outcome]);

  return { submitChange, confirmAndSubmit, confirmDiscard };
}
