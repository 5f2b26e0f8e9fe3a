import { renameSync, writeFileSync } from 'node:fs';
import { openEmbedded } from '../../server/src/db/embedded';
import { TEMPLATE_FILE } from '../../server/src/startup/template';

const database = await openEmbedded();
const dump = await database.dump();
await database.close();

const draft = `${TEMPLATE_FILE}.draft`;
writeFileSync(draft, Buffer.from(await dump.arrayBuffer()));
renameSync(draft, TEMPLATE_FILE);
