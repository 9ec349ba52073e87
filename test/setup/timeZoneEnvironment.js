const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds the global setTimeZone(name). A test's own process.env is a copy, so assigning TZ there has
 * no effect; this module runs outside the sandbox.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();
        this.global.setTimeZone = name => {
            process.env.TZ = name;
        };
    }
};
