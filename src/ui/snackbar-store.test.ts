import { SnackbarStore } from './snackbar-store';

test('the top sheet shows a new snackbar', () => {
  const store = new SnackbarStore();
  store.registerSheet('card');
  store.registerSheet('picker');

  store.show('Failed');

  expect(store.current.get()?.sheetId).toBe('picker');
});

test('a snackbar moves to the screen when its sheet closes', () => {
  const store = new SnackbarStore();
  const unregisterSheet = store.registerSheet('card');
  store.show('Card removed');

  unregisterSheet();

  expect(store.current.get()).toMatchObject({ message: 'Card removed', sheetId: undefined });
});

test('a snackbar stays below a sheet that opens later', () => {
  const store = new SnackbarStore();
  store.show('Card removed');

  store.registerSheet('card');

  expect(store.current.get()).toMatchObject({ message: 'Card removed', sheetId: undefined });
});

test('the dismissal of a replaced snackbar keeps the newer one', () => {
  const store = new SnackbarStore();
  store.show('Card removed');
  const replacedKey = store.current.get()?.key ?? NaN;
  store.show('Failed');

  store.dismiss(replacedKey);

  expect(store.current.get()?.message).toBe('Failed');
});
