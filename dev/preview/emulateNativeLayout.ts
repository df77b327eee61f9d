import { UIManager } from 'react-native';

type MeasureCallback = (x: number, y: number, width: number, height: number) => void;

function getUnscrolledOffset(element: HTMLElement): { x: number; y: number } {
  const parent = element.offsetParent;
  const parentOffset = parent instanceof HTMLElement ? getUnscrolledOffset(parent) : { x: 0, y: 0 };
  return { x: parentOffset.x + element.offsetLeft, y: parentOffset.y + element.offsetTop };
}

function measureLayout(
  element: HTMLElement,
  ancestor: HTMLElement,
  _onFailure: unknown,
  onSuccess: MeasureCallback,
): void {
  const offset = getUnscrolledOffset(element);
  const origin = getUnscrolledOffset(ancestor);
  onSuccess(offset.x - origin.x, offset.y - origin.y, element.offsetWidth, element.offsetHeight);
}

/**
 * On a device `measureLayout` ignores scrolling, and DraggableFlatList depends on that.
 * react-native-web subtracts the scroll offset, which breaks dragging in a scrolled list.
 */
export function emulateNativeLayout(): void {
  Object.assign(UIManager, { measureLayout });
}
