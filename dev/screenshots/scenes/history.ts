import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'history-charts',
    async run({ page, navigate, capture }) {
      await navigate('/entity/sensor.living_room_temperature');
      await capture('history-24h', page.getByText(/previous 24 hours/).last());
      await page.getByRole('radio', { name: '7 d' }).click();
      await page.getByText(/previous 7 days/).scrollIntoViewIfNeeded();
      await page.getByRole('button', { name: /^Chart of/ }).hover();
      await page.mouse.down();
      await page.mouse.move(120, ((await page.getByRole('button', { name: /^Chart of/ }).boundingBox())?.y ?? 0) + 74, {
        steps: 8,
      });
      await capture('history-scrubber', page.getByRole('button', { name: 'Hide value' }));
      await page.mouse.up();
      await page.getByRole('radio', { name: '30 d' }).click();
      await capture('history-statistics', page.getByText(/previous 30 days/).last());

      await navigate('/entity/sensor.house_energy');
      await page.getByRole('radio', { name: '30 d', checked: false }).click();
      await capture('history-total', page.getByText(/Change per hour/).last());

      await navigate('/entity/climate.living_room');
      await page.getByRole('radio', { name: '30 d', checked: false }).click();
      await capture('history-climate', page.getByText(/Data starts/).last());

      await navigate('/entity/light.living_room_ceiling');
      await capture('history-timeline', page.getByText(/^On for/).last());
    },
  },
  {
    name: 'history-states',
    async run({ page, hub, navigate, capture }) {
      hub.setState('sensor.attic', 'unknown', { friendly_name: 'Attic', unit_of_measurement: '°C' });
      await navigate('/entity/sensor.attic');
      await capture('history-empty', page.getByText('No history').last());

      hub.core.commands.remove('history/history_during_period');
      await page.getByRole('radio', { name: '7 d' }).click();
      await capture('history-error', page.getByText("Couldn't load the history").last());

      hub.core.commands.suspend('history/history_during_period');
      await page.getByRole('radio', { name: '30 d' }).click();
      await capture('history-loading', page.getByRole('progressbar'));

      await hub.stop();
      await capture('history-offline', page.getByText('It loads when your hub is back.').last());
    },
  },
];
