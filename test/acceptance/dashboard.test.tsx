import { screen, within } from '@testing-library/react-native';
import { LIGHT_PALETTE } from '../../src/ui/tokens';
import { scrollToCard, tapCard } from '../support/dashboard';
import { renderApp } from '../support/render-app';
import { type HubRole, startTestHub } from '../support/test-hub';
import { startPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

const OFFLINE_TITLE = 'Offline – showing last known state';

async function openDashboard(role: HubRole) {
  const hub = await startTestHub();
  const phone = await startPhone(hub, role);
  await renderApp(phone);
  const { attributes } = await hub.getState(hub.entityIds.light);
  return { hub, phone, lightName: String(attributes.friendly_name) };
}

function getStateText(cardName: RegExp) {
  return within(screen.getByRole('button', { name: cardName })).getByText(/^On( ·|$)/);
}

describe.each(['admin', 'member'] as const)('as %s', (role) => {
  test('Acceptance 2: a tap on the card of a light turns it on', async () => {
    const { hub, lightName } = await openDashboard(role);

    await tapCard(await scrollToCard(`${lightName}, Off`));

    expect(screen.getByRole('button', { name: new RegExp(`^${lightName}, On`) })).toBeOnTheScreen();
    await waitUntil(async () => expect((await hub.getState(hub.entityIds.light)).state).toBe('on'));
    expect(await hub.getFailedLoginCount()).toBe(0);
  });

  test('Acceptance 3: cards are greyed while the hub is stopped, and live again after its restart', async () => {
    const { hub, phone, lightName } = await openDashboard(role);
    await hub.callService('light', 'turn_on', { entity_id: hub.entityIds.light });
    const litCardName = new RegExp(`^${lightName}, On`);
    await scrollToCard(litCardName);
    expect(getStateText(litCardName)).toHaveStyle({ color: LIGHT_PALETTE.tones.on.text });

    await hub.stop();

    expect(await screen.findByText(OFFLINE_TITLE, {}, { timeout: 10_000 })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: litCardName })).toBeDisabled();
    expect(getStateText(litCardName)).toHaveStyle({ color: LIGHT_PALETTE.secondaryText });

    await hub.start();
    await hub.callService('light', 'turn_off', { entity_id: hub.entityIds.light });
    // Skips the rest of the backoff, which has grown while the hub was starting.
    const status = phone.connection.status.get();
    if (status.state === 'offline' && status.retryAtMs) {
      phone.platform.scheduler.advance(Math.max(0, status.retryAtMs - phone.platform.scheduler.getTimeMs()));
    }

    expect(await screen.findByRole('button', { name: 'Local' }, { timeout: 60_000 })).toBeOnTheScreen();
    expect(await scrollToCard(`${lightName}, Off`)).toBeEnabled();
    expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
    expect(await hub.getFailedLoginCount()).toBe(0);
  }, 180_000);
});
