import type { ToastAction, ToastPresenter } from '@/shared/services/services';

const TOAST_DURATION_MILLISECONDS = 5000;
const PRIORITY_RANKS = { normal: 0, failure: 1, deletionUndo: 2 };

export interface Toast {
  message: string;
  action?: ToastAction;
  /** A toast waits for a visible one of a higher priority, and replaces any other. */
  priority?: keyof typeof PRIORITY_RANKS;
  /** Called when the duration ends, unless the toast was replaced or its action was pressed. */
  onExpire?: () => void;
}

export interface ToastQueue {
  showToast(toast: Toast): void;
  /** Ends the visible toast early, unless it reports a failure or can undo a deletion. */
  dismissNormalToast(): void;
  /** Sets the height that toasts must clear. A visible toast moves up, but never down. */
  setBottomOffset(offset: number): void;
}

function getRank({ priority = 'normal' }: Toast): number {
  return PRIORITY_RANKS[priority];
}

/** Shows toasts for 5 s each on a presenter that can show only one at a time. */
export function createToastQueue(presenter: ToastPresenter): ToastQueue {
  let visibleToast: Toast | undefined;
  let waitingToasts: Toast[] = [];
  let expiryTimeout: ReturnType<typeof setTimeout> | undefined;
  let bottomOffset = 0;

  function showNextToast(): void {
    clearTimeout(expiryTimeout);
    visibleToast = undefined;
    const nextToast = waitingToasts.shift();
    if (nextToast) startToast(nextToast);
    else presenter.dismissToast();
  }

  function presentToast(toast: Toast): void {
    const { message, action } = toast;
    function handleActionPress(): void {
      // A toast can still be pressed while it fades out.
      if (visibleToast !== toast) return;
      showNextToast();
      action?.onPress();
    }
    presenter.showToast({
      message,
      action: action && { label: action.label, onPress: handleActionPress },
      bottomOffset,
    });
  }

  function startToast(toast: Toast): void {
    clearTimeout(expiryTimeout);
    visibleToast = toast;
    expiryTimeout = setTimeout(() => {
      showNextToast();
      toast.onExpire?.();
    }, TOAST_DURATION_MILLISECONDS);
    presentToast(toast);
  }

  return {
    showToast(toast) {
      if (visibleToast && getRank(visibleToast) > getRank(toast)) {
        waitingToasts = [
          ...waitingToasts.filter(({ message }) => message !== toast.message),
          toast,
        ];
      } else {
        startToast(toast);
      }
    },

    dismissNormalToast() {
      if (visibleToast && getRank(visibleToast) === PRIORITY_RANKS.normal) showNextToast();
    },

    setBottomOffset(offset) {
      const hasIncreased = offset > bottomOffset;
      bottomOffset = offset;
      if (visibleToast && hasIncreased) presentToast(visibleToast);
    },
  };
}
