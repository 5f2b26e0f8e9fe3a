const { execFileSync } = require('node:child_process');
const { ROOT, startDemoProcess } = require('./demoProcess');

/** One demo server for every test. Tests keep apart by signing in as fresh subjects. */
module.exports = async () => {
  const build = ['scripts/run.js', 'scripts/build/main.ts', 'gazetteer', 'server', 'template'];
  execFileSync(process.execPath, build, { cwd: ROOT, stdio: 'inherit' });
  globalThis.demoServer = await startDemoProcess();
  process.env.NEARPAW_API_URL = globalThis.demoServer.url;
};
