import { screen, userEvent } from '@testing-library/react-native';
import { createFakeTag } from '../../../dev/fake-platform/nfc';
import { putBinding } from '../../../test/support/binding-fixtures';
import { renderApp } from '../../../test/support/render-app';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';
import { selectBindings } from '../../actions/binding';
import { createServiceCall } from '../../entities';

const LIGHT = 'light.living_room_floor_lamp';
const SWITCH = 'switch.coffee_maker';
const TAG_ID = 'fbefbe00-1111-4222-8333-444455556666';

async function startApp() {
  const hub = await startFakeHub();
  const phone = await startPhone(hub);
  return { hub, phone, runtime: phone.runtime, ...phone.platform };
}

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function chooseCoffeeMaker(): Promise<void> {
  await pressButton(/^Device,/);
  await userEvent.paste(await screen.findByPlaceholderText(/Search/), 'coffee maker');
  await pressButton(/^Coffee maker, Off/);
}

describe('widgets', () => {
  test('the form creates a toggle widget and asks the launcher to place it', async () => {
    const { phone, runtime, widgets } = await startApp();
    await renderApp(phone, '/widgets');
    await screen.findByText('No widgets');

    await pressButton('Add widget or tile');
    await pressButton(/^Action widget/);
    await chooseCoffeeMaker();
    await waitUntil(() => expect(screen.getByRole('button', { name: /^Action,/ })).toBeEnabled());
    await pressButton(/^Action,/);
    await userEvent.press(await screen.findByRole('radio', { name: 'Toggle' }));
    await pressButton('Add to home screen');

    await screen.findByRole('button', { name: 'Options for Coffee maker' });
    const [binding] = runtime.bindings.get();
    expect(binding).toMatchObject({ kind: 'actionWidget', call: createServiceCall(SWITCH, 'toggle') });
    expect(widgets.pinRequests).toEqual([{ kind: 'actionWidget', bindingId: binding?.id }]);
  });

  test('a widget that the launcher placed gets the binding that the form saves', async () => {
    const { phone, runtime, widgets } = await startApp();
    await renderApp(phone, '/widgets/new?kind=sensorWidget&appWidgetId=7');

    await chooseCoffeeMaker();
    await pressButton('Save');

    await waitUntil(() => expect([...widgets.assignments]).toEqual([[7, runtime.bindings.get()[0]?.id]]));
  });

  test('an edit keeps the JSON types of a colour', async () => {
    const { phone, runtime } = await startApp();
    const call = createServiceCall(LIGHT, 'turn_on', { rgb_color: [255, 1, 128] });
    const { id } = putBinding(runtime, 'actionWidget', LIGHT, { call });
    await renderApp(phone, `/widgets/${id}`);

    await userEvent.paste(await screen.findByLabelText('Brightness'), '40');
    await pressButton('Save');

    await waitUntil(() =>
      expect(runtime.bindings.getById(id)?.call?.data).toEqual({ rgb_color: [255, 1, 128], brightness_pct: 40 }),
    );
  });

  test('a value out of range is explained and not saved', async () => {
    const { phone, runtime } = await startApp();
    const { id } = putBinding(runtime, 'actionWidget', LIGHT, { call: createServiceCall(LIGHT, 'turn_on') });
    await renderApp(phone, `/widgets/${id}`);

    await userEvent.paste(await screen.findByLabelText('Brightness'), '140');
    await pressButton('Save');

    await screen.findByText('Enter 100 or less.');
    expect(runtime.bindings.getById(id)?.call?.data).toEqual({});
  });

  test('leaving a changed form asks first', async () => {
    const { phone, runtime } = await startApp();
    const { id } = putBinding(runtime, 'actionWidget', SWITCH);
    await renderApp(phone, `/widgets/${id}`);

    await userEvent.paste(await screen.findByLabelText('Label'), 'Espresso');
    await pressButton('Back');

    await screen.findByText('Discard your changes?');
  });

  test('an eleventh quick-settings tile is refused with a message', async () => {
    const { phone, runtime } = await startApp();
    for (let slot = 0; slot < 10; slot += 1) putBinding(runtime, 'qsTile', SWITCH, { slot });
    await renderApp(phone, '/widgets');

    await pressButton('Add widget or tile');
    await pressButton(/^Quick-settings tile/);

    await screen.findByText('You have 10 quick-settings tiles, which is the limit. Delete one to add another.');
  });

  test('a widget moves up without dragging', async () => {
    const { phone, runtime } = await startApp();
    putBinding(runtime, 'actionWidget', SWITCH, { label: 'Coffee' });
    putBinding(runtime, 'actionWidget', LIGHT, { label: 'Lamp' });
    await renderApp(phone, '/widgets');

    await pressButton('Move Lamp');
    await pressButton('Move up');

    expect(selectBindings(runtime.bindings.get(), 'actionWidget').map(({ label }) => label)).toEqual([
      'Lamp',
      'Coffee',
    ]);
  });

  test('a widget is deleted after a question', async () => {
    const { phone, runtime } = await startApp();
    putBinding(runtime, 'actionWidget', SWITCH);
    await renderApp(phone, '/widgets');

    await pressButton('Options for Test');
    await pressButton('Delete');
    await screen.findByText('Delete Test?');
    await pressButton('Delete');

    await screen.findByText('No widgets');
  });
});

describe('the confirmation screen', () => {
  async function openConfirmation(entityId: string) {
    const app = await startApp();
    const { route } = await app.widgets.tap('widget', putBinding(app.runtime, 'actionWidget', entityId).id);
    await renderApp(app.phone, route);
    await screen.findByRole('button', { name: 'Unlock' });
    return app;
  }

  test('sends the call and shows the outcome', async () => {
    const { hub } = await openConfirmation('lock.front_door');

    await pressButton('Unlock');

    await screen.findByRole('heading', { name: 'Done' });
    expect(hub.serviceCalls.map(({ service }) => service)).toEqual(['unlock']);
  });

  test('expires while it waits', async () => {
    const { scheduler } = await openConfirmation('lock.front_door');

    scheduler.advance(121_000);

    await screen.findByText('Confirmation expired');
  });

  test('asks again after a wrong code', async () => {
    await openConfirmation('lock.back_door');
    await pressButton('9');
    await pressButton('Unlock');

    await pressButton('Try again');

    await screen.findByText('Unlock Back door?');
  });
});

describe('tags', () => {
  test('a tag is saved under the id that was written to it', async () => {
    const { phone, runtime, nfc } = await startApp();
    const tag = createFakeTag();
    await renderApp(phone, '/tags');
    await screen.findByText('No tags');

    await pressButton('Write tag');
    await chooseCoffeeMaker();
    await pressButton('Write tag');
    await waitUntil(() => expect(nfc.reader.get()).not.toBeNull());
    await nfc.presentTag(tag);

    await screen.findByRole('button', { name: 'Options for Coffee maker' });
    expect(tag.message?.uri).toBe(`hearth://tag/${runtime.bindings.get()[0]?.id}`);
  });

  test('an unknown tag is set up without writing it again', async () => {
    const { phone, runtime } = await startApp();
    await renderApp(phone, `/tag/${TAG_ID}`);
    await screen.findByText('Tag not set up');

    await pressButton('Set up');
    await chooseCoffeeMaker();
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Options for Coffee maker' });
    expect(runtime.nfc.find(TAG_ID)?.entityId).toBe(SWITCH);
  });

  test('a tag gets another action and keeps its id', async () => {
    const { phone, runtime } = await startApp();
    const { id } = putBinding(runtime, 'nfcTag', LIGHT);
    await renderApp(phone, '/tags');

    await pressButton('Options for Test');
    await pressButton('Change action');
    await chooseCoffeeMaker();
    await pressButton('Save');

    await waitUntil(() => expect(runtime.bindings.get()).toMatchObject([{ id, entityId: SWITCH }]));
  });

  test('a tag is deleted after a question', async () => {
    const { phone, runtime } = await startApp();
    putBinding(runtime, 'nfcTag', SWITCH);
    await renderApp(phone, '/tags');

    await pressButton('Options for Test');
    await pressButton('Delete');
    await screen.findByText('Delete Test?');
    await pressButton('Delete');

    expect(await screen.findByText('No tags')).toBeOnTheScreen();
  });

  test('a tag is renamed', async () => {
    const { phone, runtime } = await startApp();
    const { id } = putBinding(runtime, 'nfcTag', SWITCH);
    await renderApp(phone, '/tags');

    await pressButton('Options for Test');
    await pressButton('Rename');
    await userEvent.paste(await screen.findByLabelText('Label'), ' Kitchen ');
    await pressButton('Rename');

    await waitUntil(() => expect(runtime.bindings.getById(id)?.label).toBe('Kitchen'));
  });
});
