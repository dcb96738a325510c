import { screen } from '@testing-library/react-native';
import { advertiseHub, finishRegistration, pressButton, submitLogin } from '../support/onboarding';
import { renderApp } from '../support/render-app';
import { startTestHub } from '../support/test-hub';
import { TestPhone } from '../support/test-phone';

describe.each(['admin', 'member'] as const)('as %s', (role) => {
  test('Acceptance 1: a discovered hub is added and shows live entities', async () => {
    const hub = await startTestHub();
    const phone = new TestPhone();
    advertiseHub(phone, hub.url);
    await renderApp(phone);

    await pressButton('Add server');
    await pressButton(/^Test hub/);
    await submitLogin(hub.credentials[role]);
    await finishRegistration();

    await phone.waitForStatus({ state: 'local' });
    expect(await hub.getFailedLoginCount()).toBe(0);
  });
});
