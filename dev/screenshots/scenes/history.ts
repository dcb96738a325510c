import type { Page } from 'playwright-core';
import type { Scene } from '../scene';

async function showHistory(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).last().waitFor();
  await page
    .getByRole('heading', { name: 'History' })
    .last()
    .evaluate((heading) => heading.scrollIntoView());
}

export const scenes: Scene[] = [
  {
    name: 'history-charts',
    async run({ page, navigate, capture }) {
      await navigate('/entity/sensor.living_room_temperature');
      await showHistory(page, /previous 24 hours/);
      await capture('history-24h');
      await page.getByRole('radio', { name: '7 d' }).click();
      await showHistory(page, /previous 7 days/);
      await page.getByRole('button', { name: /^Chart of/ }).hover();
      await page.mouse.down();
      await page.mouse.move(120, ((await page.getByRole('button', { name: /^Chart of/ }).boundingBox())?.y ?? 0) + 74, {
        steps: 8,
      });
      await page.getByRole('button', { name: 'Hide value' }).waitFor();
      await capture('history-scrubber');
      await page.mouse.up();
      await page.getByRole('radio', { name: '30 d' }).click();
      await showHistory(page, /previous 30 days/);
      await capture('history-statistics');

      await navigate('/entity/sensor.house_energy');
      await page.getByRole('radio', { name: '30 d', checked: false }).click();
      await showHistory(page, /Change per hour/);
      await capture('history-total');

      await navigate('/entity/climate.living_room');
      await page.getByRole('radio', { name: '30 d', checked: false }).click();
      await showHistory(page, /Data starts/);
      await capture('history-climate');

      await navigate('/entity/light.living_room_ceiling');
      await showHistory(page, /^On for/);
      await capture('history-timeline');
    },
  },
  {
    name: 'history-states',
    async run({ page, hub, navigate, capture }) {
      hub.setState('sensor.attic', 'unknown', { friendly_name: 'Attic', unit_of_measurement: '°C' });
      await navigate('/entity/sensor.attic');
      await showHistory(page, 'No history');
      await capture('history-empty');

      hub.core.commands.remove('history/history_during_period');
      await page.getByRole('radio', { name: '7 d' }).click();
      await showHistory(page, "Couldn't load the history");
      await capture('history-error');

      hub.faults.latencyMs = 2_000;
      await page.getByRole('radio', { name: '30 d' }).click();
      await page.getByRole('progressbar').waitFor();
      await capture('history-loading');

      await hub.stop();
      await showHistory(page, 'It loads when your hub is back.');
      await capture('history-offline');
    },
  },
];
