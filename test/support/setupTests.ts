import { format } from 'node:util';

import { installRenderCounter } from './renderCounter';

declare global {
  /** Sets the process's IANA time zone until the end of the current test. */
  function setTimeZone(timeZone: string): void;
}

// expo-linking builds the launch URL from the app manifest, which Jest does not have.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `dolisttimer://${path}`,
}));

/** react-native-draggable-flatlist still calls InteractionManager. */
const LIBRARY_WARNING_PATTERN = /^InteractionManager has been deprecated/;

const consoleMessages: string[] = [];

function recordConsoleMessage(...args: unknown[]) {
  const message = format(...args);
  if (!LIBRARY_WARNING_PATTERN.test(message)) consoleMessages.push(message);
}

installRenderCounter();

// Any warning or error fails the test that caused it.
console.warn = recordConsoleMessage;
console.error = recordConsoleMessage;

afterEach(() => {
  setTimeZone('UTC');
  expect(consoleMessages.splice(0)).toEqual([]);
});
