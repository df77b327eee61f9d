import { format } from 'node:util';

declare global {
  /** Sets the process's IANA time zone until the end of the current test. */
  function setTimeZone(timeZone: string): void;
}

/** react-native-draggable-flatlist still calls InteractionManager. */
const LIBRARY_WARNING_PATTERN = /^InteractionManager has been deprecated/;

const consoleMessages: string[] = [];

function recordConsoleMessage(...args: unknown[]) {
  const message = format(...args);
  if (!LIBRARY_WARNING_PATTERN.test(message)) consoleMessages.push(message);
}

console.warn = recordConsoleMessage;
console.error = recordConsoleMessage;

afterEach(() => {
  setTimeZone('UTC');
  expect(consoleMessages.splice(0)).toEqual([]);
});
