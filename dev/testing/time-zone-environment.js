const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests `setTimeZone(name)`; `undefined` restores the machine's. They cannot set it
 * themselves, because their `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    const machineZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = (name = machineZone) => (process.env.TZ = name);
  }
};
