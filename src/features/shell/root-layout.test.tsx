import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/render-app';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import { getCodeMessage } from '../../common/error-messages';

test('records of a newer release are reported', async () => {
  const phone = await startPhone(await startFakeHub());
  phone.closeApp();
  phone.platform.databases.open('records').write([{ table: 'meta', key: 'formatVersion', value: '2' }]);
  phone.startProcess({ isForeground: true });

  await renderApp(phone);

  expect(await screen.findByText(getCodeMessage('storageTooNew'))).toBeOnTheScreen();
});
