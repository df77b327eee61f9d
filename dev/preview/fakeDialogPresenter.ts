import type { DialogPresenter } from '@/shared/services/services';

import { createButton, createElement } from './elements';

const CONFIRMED = 'confirmed';

export const fakeDialogPresenter: DialogPresenter = {
  showConfirmation: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      const dialog = createElement('dialog', { className: 'preview-dialog', ariaLabel: title });
      dialog.append(
        createElement('strong', {}, title),
        createElement('p', {}, message),
        createElement(
          'footer',
          {},
          createButton(cancelLabel, () => dialog.close()),
          createButton(confirmLabel, () => dialog.close(CONFIRMED)),
        ),
      );
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === CONFIRMED);
      });
      document.body.append(dialog);
      dialog.showModal();
    }),
};
