import { processorContract } from '../../testing/processorContract';
import { serverForSuite } from '../../testing/testServer';

const server = serverForSuite();

processorContract(() => ({
  processor: server.context.processor,
  workingCard: 'test_ok',
  declinedCard: 'test_declined',
  finishSetup: (url) => server.api.inject(new URL(url).pathname),
}));
