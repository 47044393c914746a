const { TestEnvironment } = require("jest-environment-node");

/** Adds the global `setTimeZone`. A test's own `process.env` is a copy, so it cannot set TZ. */
module.exports = class NodeEnvironment extends TestEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === "test_done") process.env.TZ = this.initialTimeZone;
  }
};
