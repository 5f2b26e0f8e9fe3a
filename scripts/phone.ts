// Serves the app to a phone on this network: the demo, and Expo's development server beside it.
import { buildStale } from './build/buildStale';
import { runExpo } from './runExpo';
import { startNearpaw } from './serverProcess';

function giveUp({ message }: Error): never {
  console.error(message);
  process.exit(1);
}

const HOST = process.env.HOST || '0.0.0.0';

await buildStale(['gazetteer', 'server', 'template']).catch(giveUp);
const demo = await startNearpaw('demo', { ...process.env, HOST }).catch(giveUp);
const { port } = new URL(demo.url);

console.log(
  `This opens the demo (${HOST}, port ${port}) and the app's source to your whole network.
Anyone there can sign in as anyone, so use a network that you trust.
Open the address below in Expo Go. Ctrl-C stops both parts.\n`,
);
// The app takes the host from the address that served it, and only the port from here.
const { status } = await runExpo(['start', ...process.argv.slice(2)], {
  env: { NEARPAW_API_URL: '', NEARPAW_API_PORT: port },
});
await demo.stop();
process.exitCode = status;
