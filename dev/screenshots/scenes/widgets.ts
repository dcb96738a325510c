import type { Page } from 'playwright-core';
import type { Binding } from '../../../src/actions/binding';
import { createServiceCall } from '../../../src/entities';
import { createFakeTag, type FakeTag } from '../../fake-platform/nfc';
import type { Scene } from '../scene';
import { pressButton, revokeSession, waitForSkeleton } from '../steps';

const LIGHT = 'light.living_room_floor_lamp';
const TAG_ID = '7f1c2a9e-5b3d-4e8f-9a60-0c1d2e3f4a5b';

type BindingSeed = Pick<Binding, 'id' | 'kind' | 'entityId' | 'label'> & Partial<Binding>;

const BINDINGS: BindingSeed[] = [
  {
    id: 'lamp',
    kind: 'actionWidget',
    entityId: LIGHT,
    label: 'Reading light',
    call: createServiceCall(LIGHT, 'turn_on', { brightness_pct: 60, rgb_color: [255, 190, 120] }),
  },
  { id: 'coffee', kind: 'actionWidget', entityId: 'switch.coffee_maker', label: 'Coffee before anyone is awake' },
  { id: 'temperature', kind: 'sensorWidget', entityId: 'sensor.hallway_temperature', label: 'Hallway' },
  { id: 'garage', kind: 'qsTile', entityId: 'cover.garage_door', label: 'Garage' },
  { id: 'back-door', kind: 'qsTile', entityId: 'lock.back_door', label: 'Back door' },
  { id: 'favourite', kind: 'favourite', entityId: 'switch.coffee_maker', label: 'Coffee maker' },
  {
    id: TAG_ID,
    kind: 'nfcTag',
    entityId: 'lock.front_door',
    label: 'Porch',
    call: createServiceCall('lock.front_door', 'unlock'),
  },
];

async function addBindings(page: Page, seeds: BindingSeed[]): Promise<void> {
  await page.evaluate((bindings) => {
    const { runtime } = window.preview;
    const serverId = runtime.connections.selected.get()?.serverId ?? '';
    bindings.forEach((binding, position) => runtime.bindings.put({ serverId, call: null, position, ...binding }));
  }, seeds);
}

async function chooseDevice(page: Page, name: string): Promise<void> {
  await pressButton(page, /^Device,/);
  await page
    .getByPlaceholder(/Search/)
    .last()
    .fill(name);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name},`, 'i') })
    .first()
    .click();
}

async function presentTag(page: Page, properties: Partial<FakeTag>): Promise<void> {
  await page.getByText('Hold a tag to your phone').waitFor();
  await page.evaluate((tag) => window.preview.platform.nfc.presentTag(tag), createFakeTag(properties));
}

async function tapQsTile(page: Page, bindingId: string): Promise<void> {
  await page.evaluate(async (id) => {
    const { route = '/' } = await window.preview.platform.widgets.tap('qsTile', id);
    window.preview.navigate(route);
  }, bindingId);
  await page.getByText('You tapped a quick-settings tile.').last().waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'widgets',
    async run({ page, hub, navigate, capture }) {
      await navigate('/widgets');
      await page.getByText('No widgets').waitFor();
      await capture('widgets-empty');
      await pressButton(page, 'Add widget or tile');
      await capture('widgets-kinds');
      await pressButton(page, /^Action widget/);
      await pressButton(page, 'Add to home screen');
      await page.getByText('Choose a device.').waitFor();
      await capture('widgets-form-errors');
      await chooseDevice(page, 'Coffee maker');
      await pressButton(page, /^Action,/);
      await capture('widgets-form-actions');
      await page.getByRole('radio', { name: 'Toggle' }).click();
      await page.evaluate(() => void (window.preview.platform.widgets.hasPlacementPrompts = false));
      await pressButton(page, 'Add to home screen');
      await page.getByText('Add it from your home screen').waitFor();
      await capture('widgets-placement-steps');
      await pressButton(page, 'Got it');

      await addBindings(page, BINDINGS);
      hub.setState(LIGHT, 'on', { brightness: 153 });
      await page.getByText('Reading light').waitFor();
      await capture('widgets-list');
      await navigate('/widgets/lamp');
      await page.getByLabel(/^Brightness/).waitFor();
      await capture('widgets-form-light');
      await capture('widgets-form-colour', page.getByRole('radio', { name: 'Warm white' }));
      await navigate('/widgets/temperature');
      await page.getByRole('heading', { name: 'Sensor widget', exact: true }).waitFor();
      await capture('widgets-form-sensor');
      await hub.stop();
      await navigate('/widgets/garage');
      await page.getByText('when your hub is online').last().waitFor();
      await capture('widgets-form-offline');
    },
  },
  {
    name: 'widgets-confirm',
    async run({ page, navigate, capture }) {
      await addBindings(page, BINDINGS);
      await tapQsTile(page, 'garage');
      await capture('widgets-confirm-question');
      await pressButton(page, 'Open');
      await page.getByRole('heading', { name: 'Done' }).waitFor();
      await capture('widgets-confirm-done');
      await pressButton(page, 'Close');
      await tapQsTile(page, 'back-door');
      await pressButton(page, '9');
      await capture('widgets-confirm-code');
      await pressButton(page, 'Unlock');
      await page.getByText("That didn't work").waitFor();
      await capture('widgets-confirm-failed');
      await navigate('/confirm/unknown');
      await page.getByText('Confirmation expired').waitFor();
      await capture('widgets-confirm-expired');
      await navigate('/confirm/shortcut/favourite');
      await page.getByText('A shortcut opened this.').waitFor();
      await capture('widgets-confirm-shortcut');
    },
  },
  {
    name: 'widgets-tags',
    async run({ page, navigate, capture }) {
      await navigate('/tags');
      await page.getByText('No tags').waitFor();
      await capture('widgets-tags-empty');
      await pressButton(page, 'Write tag');
      await chooseDevice(page, 'Garage door');
      await page.getByText('Same as its card').waitFor();
      await capture('widgets-tags-form');
      await pressButton(page, 'Write tag');
      await page.getByText('Hold a tag to your phone').waitFor();
      await capture('widgets-tags-waiting');
      await presentTag(page, { capacityBytes: 32 });
      await page.getByText('This tag is too small').waitFor();
      await capture('widgets-tags-too-small');
      await pressButton(page, 'Try again');
      await presentTag(page, {});
      await page.getByText('Each scan also reaches').waitFor();
      await page.evaluate(() => window.preview.platform.nfc.state.set('off'));
      await addBindings(page, BINDINGS);
      await page.getByText('NFC is off').waitFor();
      await capture('widgets-tags-list-nfc-off');
      await navigate('/tag/00000000-0000-4000-8000-000000000000');
      await page.getByText('Tag not set up').waitFor();
      await capture('widgets-tags-unknown');
    },
  },
  {
    name: 'widgets-loading',
    async run({ page, hub, navigate, capture }) {
      await addBindings(page, BINDINGS);
      hub.core.commands.suspend('get_services');
      await navigate('/widgets/lamp');
      await waitForSkeleton(page);
      await capture('widgets-form-loading');
    },
  },
  {
    name: 'widgets-states',
    async run(context) {
      const { page, hub, navigate, capture } = context;
      await addBindings(page, BINDINGS);
      hub.core.commands.remove('get_services');
      await navigate('/widgets/lamp');
      await capture('widgets-form-error', page.getByText("Couldn't load the actions"));
      await revokeSession(context);
      await navigate('/widgets');
      await page.getByRole('heading', { name: 'Widgets & tiles' }).waitFor();
      await capture('widgets-signed-out');
      await navigate('/tags');
      await page.getByText('Porch').waitFor();
      await capture('widgets-tags-signed-out');
    },
  },
];
