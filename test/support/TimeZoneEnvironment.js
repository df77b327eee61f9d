const { testEnvironment } = require('@react-native/jest-preset/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/** Adds the global `setTimeZone`. A test's own `process.env` is a copy that Node does not read. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }
};
