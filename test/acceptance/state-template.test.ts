import { startTestHub } from '../support/test-hub';
import { startPhone } from '../support/test-phone';

test('the webhook reads the state of every entity, and reports one that does not exist', async () => {
  const hub = await startTestHub();
  const { connection } = await startPhone(hub, 'member');

  const { missingIds } = await connection.fetchStates([...connection.entities.getEntityIds(), 'light.absent']);

  expect(missingIds).toEqual(['light.absent']);
});
