const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'Asia/Kolkata';

// A test's process.env is a copy, so only the environment can change the real time zone.
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Starts every test in DEFAULT_TIME_ZONE and gives it a global `setTimeZone`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') setTimeZone(DEFAULT_TIME_ZONE);
  }
};
