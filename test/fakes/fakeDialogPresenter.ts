import type { Confirmation, DialogPresenter } from '@/shared/services/services';

export class FakeDialogPresenter implements DialogPresenter {
  readonly openDialogs: (Confirmation & { resolve: (isConfirmed: boolean) => void })[] = [];

  showConfirmation(confirmation: Confirmation) {
    return new Promise<boolean>((resolve) => this.openDialogs.push({ ...confirmation, resolve }));
  }

  answerDialog(isConfirmed: boolean) {
    const dialog = this.openDialogs.pop();
    if (!dialog) throw new Error('answerDialog was called while no dialog was open');
    dialog.resolve(isConfirmed);
  }
}
