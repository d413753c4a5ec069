const { TestEnvironment } = require('jest-environment-node');

/** Exposes setTimeZone, because a test's own process.env is a copy that Date does not read. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }
};
