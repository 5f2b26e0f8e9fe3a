const { execFileSync, spawn } = require('node:child_process');
const { createInterface } = require('node:readline');

/** One demo server for every test. Tests keep apart by signing in as fresh subjects. */
module.exports = async ({ rootDir }) => {
  const cwd = `${rootDir}/..`;
  const build = ['scripts/run.js', 'scripts/build/main.ts', 'gazetteer', 'server', 'template'];
  execFileSync(process.execPath, build, { cwd, stdio: 'inherit' });

  const server = spawn(process.execPath, ['dist/server/cli.js', 'demo'], {
    cwd,
    env: { PORT: '0', LOG_LEVEL: 'error', RATE_LIMIT_PER_MINUTE: '10000000' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.demoServer = server;
  process.once('exit', () => server.kill());

  process.env.NEARPAW_API_URL = await new Promise((ready, fail) => {
    server.once('exit', () => fail(new Error('The demo server stopped before it was ready.')));
    createInterface({ input: server.stdout }).on('line', (line) => {
      const address = /ready at (\S+)/.exec(line)?.[1];
      if (address) ready(address);
      else if (line.startsWith('{')) console.error(line);
    });
  });
};
