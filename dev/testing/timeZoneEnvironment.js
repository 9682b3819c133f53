const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

function setProcessTimeZone(timeZone) {
  if (timeZone === undefined) delete process.env.TZ;
  else process.env.TZ = timeZone;
}

/**
 * Node applies a new `process.env.TZ` at once, but a test has only a copy of `process.env`.
 * An environment runs outside that sandbox, so it can set the real variable for the test.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  #initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setProcessTimeZone(this.#initialTimeZone);
  }
};
