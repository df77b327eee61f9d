import { useConfirmation } from '@/shared/hooks/useConfirmation';
import { useRuntime } from '@/shared/runtime/runtimeContext';
import { useRootSelector } from '@/shared/store/storeHooks';
import { formatCount } from '@/shared/utils/text';

import { clearHistory } from '../store/deletionReducers';
import { getHistoryTasks } from '../store/taskSelectors';

/** Returns a function that clears History after a confirmation, or undefined if it is empty. */
export function useClearHistory(): (() => Promise<void>) | undefined {
  const { rootStore, toastQueue, services } = useRuntime();
  const requestConfirmation = useConfirmation();
  const taskCount = useRootSelector((state) => getHistoryTasks(state).length);
  if (taskCount === 0) return undefined;

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Clear History?',
      message:
        `This deletes ${formatCount(taskCount, 'completed task')} for good. ` +
        `${taskCount === 1 ? 'Its' : 'Their'} focus time and drawings go too.`,
      confirmLabel: 'Clear History',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) return;
    rootStore.dispatch(clearHistory, new Date());
    services.hapticFeedback.playHaptic('delete');
    toastQueue.showToast({ message: 'History cleared' });
  };
}
