import { readFileSync } from 'node:fs';
import { writeKotlinFixture } from '../../../test/kotlin/fixtures';
import { putBinding } from '../../../test/support/binding-fixtures';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import type { WidgetCommand } from '../../platform/widgets';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../../ui/tokens';

test('produces the snapshot, shortcuts and commands that the Kotlin tests read', async () => {
  const { runtime, platform } = await startPhone(await startFakeHub());
  const coffee = putBinding(runtime, 'actionWidget', 'switch.coffee_maker', { label: 'Coffee' });
  const pump = putBinding(runtime, 'actionWidget', 'switch.pond_pump', { label: 'Pump' });
  putBinding(runtime, 'sensorWidget', 'sensor.hallway_temperature');
  putBinding(runtime, 'favourite', 'sensor.hallway_temperature');
  putBinding(runtime, 'qsTile', 'lock.front_door');
  await platform.widgets.setFavouritesWidgetPlaced(true);

  await platform.widgets.tap('widget', coffee.id);
  await platform.widgets.tap('widget', pump.id);

  const snapshot = platform.widgets.snapshot.get();
  expect(snapshot?.actionWidgets.map(({ status }) => status)).toEqual(['ready', 'failed']);
  writeKotlinFixture('widget-snapshot', snapshot);
  writeKotlinFixture('launcher-shortcuts', platform.widgets.shortcuts.get());
  writeKotlinFixture('widget-commands', [
    { source: 'widget', bindingId: 'binding', createdAtMs: 1_800_000_000_000 },
    { source: 'refresh', createdAtMs: 1_800_000_000_000 },
  ] satisfies WidgetCommand[]);
});

function listResourceColors({ tones, ...palette }: Palette): Record<string, string> {
  const toneColors = Object.entries(tones).flatMap(([tone, { fill, text }]) => [
    [`${tone}_fill`, fill],
    [`${tone}_text`, text],
  ]);
  const baseColors = Object.entries(palette).map(([name, color]) => [
    name.replace(/[A-Z]/g, '_$&').toLowerCase(),
    color,
  ]);
  return Object.fromEntries([...baseColors, ...toneColors]);
}

test.each([
  ['values', LIGHT_PALETTE],
  ['values-night', DARK_PALETTE],
])('the widget colours in %s are those of the app', (directory, palette) => {
  const xml = readFileSync(`modules/companion-widgets/android/src/main/res/${directory}/colors.xml`, 'utf8');

  const colors = [...xml.matchAll(/name="companion_(\w+)">(#\w+)</g)].map(([, name, color]) => [name, color]);

  expect(colors).toHaveLength(23);
  expect(listResourceColors(palette)).toMatchObject(Object.fromEntries(colors));
});
