import type { Page } from 'playwright-core';
import type { Scene } from '../scene';
import { revokeSession } from '../steps';

async function sendText(page: Page, text: string, reply: RegExp): Promise<void> {
  await page.getByLabel('Message').fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByText(reply).waitFor();
}

async function chooseOption(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('button', { name: 'More options' }).last().click();
  await page.getByRole('button', { name }).click();
}

export const scenes: Scene[] = [
  {
    name: 'assist',
    async run({ page, hub, navigate, capture }) {
      const talkButton = page.getByRole('button', { name: 'Talk', exact: true });
      await navigate('/assist');
      await page.getByText('Talk to your home').waitFor();
      await capture('assist-empty');

      await page.evaluate(() => window.preview.platform.permissions.deniesPrompts.set(true));
      await talkButton.click();
      await page.getByText('The microphone is not allowed').waitFor();
      await capture('assist-microphone-denied');

      await sendText(page, 'Turn on the coffee maker', /^Turned on/);
      await sendText(page, 'Make the living room feel like a warm evening at the seaside, please', /^Sorry/);
      await page.evaluate(() => {
        window.preview.platform.permissions.setGranted('microphone', true);
        window.preview.platform.assist.spokenSentence.set('');
      });
      await talkButton.click();
      await page.getByText('Listening…').waitFor();
      await capture('assist-listening');
      await page.getByRole('button', { name: 'Stop talking' }).click();
      await page.getByText('Nothing heard').waitFor();
      await capture('assist-nothing-heard');

      await chooseOption(page, /^Choose an assistant/);
      await capture('assist-pipelines');
      await page.getByRole('radio', { name: /^Text only/ }).click();
      await talkButton.click();
      await page.getByText("This assistant can't listen").waitFor();
      await capture('assist-no-speech-engine');

      await chooseOption(page, /^New conversation/);
      await hub.stop();
      await page.getByText('Offline – showing last known state').last().waitFor();
      await capture('assist-offline');
    },
  },
  {
    name: 'assist-states',
    async run(context) {
      const { page, hub, navigate, capture } = context;
      hub.core.commands.remove('assist_pipeline/pipeline/list');
      await navigate('/assist');
      await page.getByText('Assist is not available').waitFor();
      await capture('assist-error');
      await revokeSession(context);
      await page.getByText('Your session has ended').last().waitFor();
      await capture('assist-signed-out');
    },
  },
];
