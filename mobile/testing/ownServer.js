const { testEnvironment } = require('jest-expo/jest-preset');
const { startDemoProcess } = require('./demoProcess');

/** The jest environment of a file that needs an empty demo to itself, such as to set its clock. */
module.exports = class OwnServer extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.server = await startDemoProcess({ DEMO_DATA: 'none', MAPBOX_TOKEN: 'pk.sample' });
    this.global.process.env.NEARPAW_API_URL = this.server.url;
  }

  async teardown() {
    this.server?.stop();
    await super.teardown();
  }
};
