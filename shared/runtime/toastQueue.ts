import type { ToastAction, ToastPresenter } from '@/shared/services/services';

export const TOAST_DURATION_MILLISECONDS = 5000;

export interface Toast {
  message: string;
  action?: ToastAction;
  /** An exclusive toast stays for its whole duration, unless another exclusive toast replaces it. */
  isExclusive?: boolean;
  /** Called when the duration ends, unless the toast was replaced or its action was pressed. */
  onExpire?: () => void;
}

export interface ToastQueue {
  showToast(toast: Toast): void;
}

/** The device shows one toast at a time. This queue decides which toast replaces or follows which. */
export function createToastQueue(presenter: ToastPresenter): ToastQueue {
  let visibleToast: Toast | undefined;
  let waitingToasts: Toast[] = [];
  let expiryTimeout: ReturnType<typeof setTimeout> | undefined;

  function showNextToast(): void {
    clearTimeout(expiryTimeout);
    visibleToast = undefined;
    const nextToast = waitingToasts.shift();
    if (nextToast) presentToast(nextToast);
    else presenter.dismissToast();
  }

  function presentToast(toast: Toast): void {
    const { message, action, onExpire } = toast;
    clearTimeout(expiryTimeout);
    visibleToast = toast;
    expiryTimeout = setTimeout(() => {
      showNextToast();
      onExpire?.();
    }, TOAST_DURATION_MILLISECONDS);

    function handleActionPress(): void {
      // A toast can still be pressed while it fades out.
      if (visibleToast !== toast) return;
      showNextToast();
      action?.onPress();
    }
    presenter.showToast(message, action && { label: action.label, onPress: handleActionPress });
  }

  return {
    showToast(toast) {
      if (visibleToast?.isExclusive && !toast.isExclusive) {
        waitingToasts = [
          ...waitingToasts.filter(({ message }) => message !== toast.message),
          toast,
        ];
      } else {
        presentToast(toast);
      }
    },
  };
}
