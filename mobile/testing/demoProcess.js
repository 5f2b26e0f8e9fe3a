const { spawn } = require('node:child_process');
const { dirname } = require('node:path');
const { createInterface } = require('node:readline');

const ROOT = dirname(require.resolve('../../package.json'));

/** Starts the built demo on a free port. */
async function startDemoProcess(settings = {}) {
  const server = spawn(process.execPath, ['dist/server/cli.js', 'demo'], {
    cwd: ROOT,
    env: { PORT: '0', LOG_LEVEL: 'error', RATE_LIMIT_PER_MINUTE: '10000000', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stop = () => void server.kill();
  process.once('exit', stop);

  const url = await new Promise((ready, fail) => {
    server.once('exit', () => fail(new Error('The demo server stopped before it was ready.')));
    createInterface({ input: server.stdout }).on('line', (line) => {
      const address = /ready at (\S+)/.exec(line)?.[1];
      if (address) ready(address);
      else if (line.startsWith('{')) console.error(line);
    });
  });
  return { url, stop };
}

module.exports = { ROOT, startDemoProcess };
