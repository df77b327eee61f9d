declare global {
  /** Sets the process's IANA time zone until the end of the current test. */
  function setTimeZone(timeZone: string): void;
}

afterEach(() => {
  setTimeZone('UTC');
});

export {};
