import { TOAST_COLORS } from '@/shared/constants/colors';
import type { ToastPresenter } from '@/shared/services/services';

import { createButton, createElement } from './elements';

export function createFakeToastPresenter(): ToastPresenter {
  const toast = createElement('div', { className: 'preview-toast', role: 'status' });
  toast.style.background = TOAST_COLORS.background;
  toast.style.color = TOAST_COLORS.text;
  toast.style.setProperty('--action-color', TOAST_COLORS.action);

  return {
    showToast({ message, action, bottomOffset }) {
      toast.replaceChildren(createElement('span', {}, message));
      if (action) toast.append(createButton(action.label, action.onPress));
      toast.style.marginBottom = `${bottomOffset}px`;
      document.body.append(toast);
    },
    dismissToast: () => toast.remove(),
  };
}
