import { useRuntime } from '@/shared/runtime/runtimeContext';
import type { Confirmation } from '@/shared/services/services';

/** Returns a function that asks the user. While a dialog is open, it resolves to false at once. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { services, transientStore } = useRuntime();

  return async (confirmation) => {
    if (transientStore.getState().isDialogOpen) return false;
    transientStore.setState({ isDialogOpen: true });
    const isConfirmed = await services.dialogPresenter.showConfirmation(confirmation);
    transientStore.setState({ isDialogOpen: false });
    return isConfirmed;
  };
}
