const { TestEnvironment } = require('jest-environment-node');

/** Adds the global `setTimeZone`. Inside Jest's sandbox, `process.env` is only a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
