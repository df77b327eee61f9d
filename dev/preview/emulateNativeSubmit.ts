function ignoreNextBlur(field: HTMLInputElement): void {
  field.blur = () => {
    field.blur = HTMLInputElement.prototype.blur;
  };
}

/**
 * Keeps the quick-add field focused after Return. react-native-web ignores `submitBehavior`, and
 * blurs the field in a timeout that runs just after the one below.
 */
export function emulateNativeSubmit(): void {
  function handleKeyDown({ key, target }: KeyboardEvent): void {
    const isQuickAddField = target instanceof HTMLInputElement && target.ariaLabel === 'New task';
    if (key !== 'Enter' || !isQuickAddField) return;
    setTimeout(() => {
      if (document.activeElement === target) ignoreNextBlur(target);
    });
  }
  addEventListener('keydown', handleKeyDown, { capture: true });
}
