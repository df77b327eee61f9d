import type { PresentedToast, ToastPresenter } from '@/shared/services/services';

export class FakeToastPresenter implements ToastPresenter {
  visibleToast?: PresentedToast;
  readonly shownMessages: string[] = [];

  showToast(toast: PresentedToast) {
    this.visibleToast = toast;
    this.shownMessages.push(toast.message);
  }

  dismissToast() {
    this.visibleToast = undefined;
  }
}
