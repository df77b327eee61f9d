import type { ToastAction, ToastPresenter } from '@/shared/services/services';

export class FakeToastPresenter implements ToastPresenter {
  visibleToast?: { message: string; action?: ToastAction; bottomOffset: number };
  readonly shownMessages: string[] = [];
  private bottomOffset = 0;

  showToast(message: string, action?: ToastAction) {
    this.visibleToast = { message, action, bottomOffset: this.bottomOffset };
    this.shownMessages.push(message);
  }

  dismissToast() {
    this.visibleToast = undefined;
  }

  setBottomOffset(offset: number) {
    this.bottomOffset = offset;
  }
}
