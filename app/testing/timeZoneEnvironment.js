const {TestEnvironment} = require('jest-environment-node');

// A test's process.env is a copy, so only its environment can change the zone.
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.homeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.travelTo = zone => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    process.env.TZ = this.homeZone;
    await super.teardown();
  }
};
