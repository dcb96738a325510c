import { screen, userEvent } from '@testing-library/react-native';
import type { HubCredentials } from './hub-login';
import type { TestPhone } from './test-phone';

/** Makes the phone's next scan find the hub at `url`, under the name "Test hub". */
export function advertiseHub(phone: TestPhone, url: string): void {
  const { hostname, port } = new URL(url);
  const txt = { location_name: 'Test hub', uuid: url, internal_url: url };
  phone.platform.discovery.services.push({ name: 'Test hub', addresses: [hostname], port: Number(port), txt });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Replaces the text of the field with `label`. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function submitLogin({ username, password }: HubCredentials): Promise<void> {
  await fillField('Username', username);
  await fillField('Password', password);
  await pressButton('Log in');
}

/** Goes from the registration screen to the dashboard with everything off. */
export async function finishRegistration(): Promise<void> {
  await pressButton('Register');
  await pressButton('Continue');
  await pressButton('Not now');
  await screen.findByRole('tab', { name: 'Home', selected: true });
}
