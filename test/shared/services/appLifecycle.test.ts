import { noop } from 'es-toolkit';
import { AppState } from 'react-native';

import { deviceAppLifecycle } from '@/shared/services/device/appLifecycle';

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
] as const)('reports the state %j as %j', (currentState, expectedStatus) => {
  AppState.currentState = currentState;

  expect(deviceAppLifecycle.getStatus()).toBe(expectedStatus);
});

test('subscribes to state changes', () => {
  deviceAppLifecycle.subscribe(noop);

  expect(AppState.addEventListener).toHaveBeenCalledWith('change', noop);
});
