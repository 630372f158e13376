import { useAppDispatch } from '../../features/state/hooks';
import { commitChange } from '../../features/state/thunks/commitThunks';
import { useConfirmation } from '../../shared/ui/sheet/useConfirmation';
import type { ConfirmableChange } from './recordDeletion';

/** Returns a function that asks for confirmation and then commits the deletion. */
export function useConfirmedDeletion(): (deletion: ConfirmableChange) => Promise<void> {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  return async ({ confirmation, change, options }) => {
    if (await requestConfirmation(confirmation)) {
      await dispatch(commitChange(change, options));
    }
  };
}
