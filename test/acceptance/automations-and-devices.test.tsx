import { screen, userEvent, within } from '@testing-library/react-native';
import { discoverDevice, PAIRING_PIN } from '../real-hub/discovery';
import { renderApp } from '../support/render-app';
import { startTestHub, type TestHub } from '../support/test-hub';
import { startFakeHub, startPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function pressAction(cardName: string, name: string): Promise<void> {
  await userEvent.press(within(await screen.findByLabelText(`Actions for ${cardName}`)).getByRole('button', { name }));
}

describe('automations', () => {
  async function openAutomations(role: 'admin' | 'member') {
    const hub = await startTestHub();
    const [id, name] = hub.isReal ? ['count_coffees', 'Count coffees'] : ['leak_alert', 'Close the mains on a leak'];
    const entityId = `automation.${id}`;
    await hub.callService('automation', 'turn_on', { entity_id: entityId });
    const phone = await startPhone(hub, role);
    await renderApp(phone, '/automations');
    return { hub, id, name, entityId, openedUrls: phone.platform.device.openedUrls };
  }

  test('the switch turns an automation off', async () => {
    const { hub, name, entityId } = await openAutomations('member');

    await userEvent.press(await screen.findByRole('switch', { name }));

    await waitUntil(async () => expect((await hub.getState(entityId)).state).toBe('off'));
  });

  test('Run now triggers an automation and shows when it ran', async () => {
    const { hub, name, entityId } = await openAutomations('member');
    const startMs = Date.now();

    await pressAction(name, 'Run now');

    expect(await screen.findByRole('button', { name: `${name}, Ran just now` })).toBeOnTheScreen();
    const { attributes } = await hub.getState(entityId);
    expect(Date.parse(String(attributes.last_triggered))).toBeGreaterThanOrEqual(startMs);
  });

  test('a search finds a scene whatever the case and spacing', async () => {
    const { name } = await openAutomations('member');

    await userEvent.paste(await screen.findByLabelText('Search by name'), ' NIGHT  good ');

    expect(await screen.findByRole('button', { name: /^Good night, / })).toBeOnTheScreen();
    expect(screen.queryByText(name)).toBeNull();
  });

  test('a script runs from its own list', async () => {
    const { hub } = await openAutomations('member');
    const [key, name] = hub.isReal ? ['welcome_guests', 'Welcome guests'] : ['good_morning', 'Good morning'];
    const startMs = Date.now();
    await userEvent.press(await screen.findByRole('radio', { name: 'Scripts' }));

    await pressAction(name, 'Run');

    await waitUntil(async () => {
      const { attributes } = await hub.getState(`script.${key}`);
      expect(Date.parse(String(attributes.last_triggered))).toBeGreaterThanOrEqual(startMs);
    });
  });

  test("creating opens the hub's editor", async () => {
    const { hub, openedUrls } = await openAutomations('admin');

    await pressButton('New automation');

    expect(openedUrls.get()).toEqual([`${hub.url}/config/automation/edit/new`]);
  });

  test("editing opens the automation in the hub's editor", async () => {
    const { hub, id, name, openedUrls } = await openAutomations('admin');

    await pressButton(`Edit ${name}`);

    await waitUntil(() => expect(openedUrls.get()).toEqual([`${hub.url}/config/automation/edit/${id}`]));
  });

  test('a member is offered no editor', async () => {
    const { name } = await openAutomations('member');

    await screen.findByText(name);

    expect(screen.queryByRole('button', { name: /^(New|Edit) / })).toBeNull();
  });
});

describe('discovered devices', () => {
  function fetchEntries(hub: TestHub): Promise<unknown[]> {
    return hub.sendCommand({ type: 'config_entries/get', domain: 'companion_test' });
  }

  async function openDiscovery(): Promise<TestHub> {
    const hub = await startTestHub();
    await renderApp(await startPhone(hub), '/devices');
    await discoverDevice(hub, 'Desk lamp');
    return hub;
  }

  async function submitPin(pin: string): Promise<void> {
    await pressAction('Desk lamp', 'Set up');
    await screen.findByText('Enter the PIN shown on Desk lamp.');
    await userEvent.paste(screen.getByLabelText('PIN'), pin);
    await pressButton('Submit');
  }

  test('an admin sets up a discovered device', async () => {
    const hub = await openDiscovery();

    await submitPin(` ${PAIRING_PIN} `);

    expect(await screen.findByText('Desk lamp is set up')).toBeOnTheScreen();
    expect(await fetchEntries(hub)).toMatchObject([{ title: 'Desk lamp', state: 'loaded' }]);
  });

  test("a refused value stays in its field with the hub's message", async () => {
    await openDiscovery();

    await submitPin('0000');

    expect(await screen.findByText('That PIN is not correct.')).toBeOnTheScreen();
    expect(screen.getByLabelText('PIN')).toHaveDisplayValue('0000');
  });

  test('an ignored device leaves the list', async () => {
    const hub = await openDiscovery();

    await pressAction('Desk lamp', 'Ignore');

    await waitUntil(() => expect(screen.queryByText('Desk lamp')).toBeNull());
    expect(await fetchEntries(hub)).toMatchObject([{ source: 'ignore' }]);
  });

  test('Undo makes the hub stop ignoring a device', async () => {
    const hub = await openDiscovery();
    await pressAction('Desk lamp', 'Ignore');

    await pressButton('Undo');

    await waitUntil(async () => expect(await fetchEntries(hub)).toEqual([]));
  });

  test('a member who opens a setup link causes no failed login', async () => {
    const hub = await startTestHub();
    const flowId = await discoverDevice(hub, 'Desk lamp');

    await renderApp(await startPhone(hub, 'member'), `/devices/setup/${flowId}`);
    await pressButton('Done');

    await screen.findAllByRole('button', { name: hub.isReal ? /Demo/ : /Bluetooth/ });
    expect(screen.queryByText('Discovered')).toBeNull();
    expect(await hub.getFailedLoginCount()).toBe(0);
  });
});

describe('devices on the fake hub', () => {
  async function chooseBridgeOption(option: string) {
    const hub = await startFakeHub();
    const phone = await startPhone(hub);
    await renderApp(phone, '/devices');
    await pressAction('Hue Bridge', 'Set up');
    await pressButton(option);
    return { hub, openedUrls: phone.platform.device.openedUrls };
  }

  test('a device that is found by search opens with its entities', async () => {
    await renderApp(await startPhone(await startFakeHub(), 'member'), '/devices');
    await userEvent.paste(await screen.findByLabelText('Search devices'), 'bluetooth bedroom');

    await pressButton(/^Bedroom Thermometer/);

    expect(await screen.findByRole('button', { name: /^Bedroom Humidity, / })).toBeOnTheScreen();
  });

  test('a battery that runs low is reported at once', async () => {
    const hub = await startFakeHub();
    await renderApp(await startPhone(hub, 'member'), '/devices');
    await screen.findByText('Needs attention');

    hub.setState('sensor.office_thermometer_battery', '4');

    expect(await screen.findByRole('button', { name: 'Office Thermometer, Battery 4 % · Office' })).toBeOnTheScreen();
  });

  test('the last list of devices is shown after an offline start', async () => {
    const hub = await startFakeHub();
    const phone = await startPhone(hub, 'member');
    const app = await renderApp(phone, '/devices');
    await screen.findByText('Needs attention');
    await app.unmount();
    phone.closeApp();
    await hub.stop();

    phone.startProcess({ isForeground: true });
    await renderApp(phone, '/devices');

    expect(await screen.findByText('Bathroom Thermometer')).toBeOnTheScreen();
  });

  test('a progress step moves on when the hub has finished', async () => {
    await chooseBridgeOption('Press the link button');

    expect(await screen.findByText('Hue Bridge is set up')).toBeOnTheScreen();
  });

  test('an external step moves on when its website has been visited', async () => {
    const { openedUrls } = await chooseBridgeOption('Sign in to an account');
    await pressButton('Open website');

    await globalThis.nodeFetch(openedUrls.get()[0]);

    expect(await screen.findByText('Hue Bridge is set up')).toBeOnTheScreen();
  });

  test('a form sends its defaults with their types and sections', async () => {
    const { hub } = await chooseBridgeOption('Enter its address');

    await pressButton('Submit');

    await screen.findByText('Hue Bridge is set up');
    const body = hub.requests.findLast(({ path }) => path.includes('/config_entries/flow/'))?.body ?? '';
    expect(JSON.parse(body)).toEqual({
      host: '192.168.1.40',
      port: 443,
      advanced: { import_scenes: true, updates: 'push' },
    });
  });

  test("an abort shows the hub's reason", async () => {
    await chooseBridgeOption('Use a round bridge');

    expect(await screen.findByText('This model is too old to be connected.')).toBeOnTheScreen();
  });

  test("a step that the app cannot render opens on the hub's web page", async () => {
    const { hub, openedUrls } = await chooseBridgeOption('Find it on a map');

    await pressButton('Open web page');

    expect(openedUrls.get()).toEqual([`${hub.url}/config/integrations/dashboard`]);
  });
});
