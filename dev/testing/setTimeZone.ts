declare const setProcessTimeZone: (timeZone: string) => void;

/**
 * Changes the process's IANA time zone until the end of the test. The test file must name
 * ./dev/testing/timeZoneEnvironment.js in a `jest-environment` docblock pragma.
 */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
