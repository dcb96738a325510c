import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Presses the last control with this name, which is the one in a sheet when the screen has one too. */
export async function pressControl(name: string | RegExp, role: 'button' | 'radio' | 'switch' | 'checkbox' = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  if (control) await userEvent.press(control);
}

/** Opens the menu of an option row, and selects `option`. */
export async function chooseOption(rowTitle: string, option: string): Promise<void> {
  await pressControl(new RegExp(`^${rowTitle}(,|$)`));
  await pressControl(option, 'radio');
}

export async function confirmSheet(title: string, buttonName: string, code = ''): Promise<void> {
  await screen.findByRole('heading', { name: title });
  for (const digit of code) await pressControl(digit);
  await pressControl(buttonName);
}

export async function submitField(label: string, text: string, buttonName: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressControl(buttonName);
}

/** Drags the slider or dial thumb `label` through the pan events `points`. */
export async function dragControl(label: string, points: object[]): Promise<void> {
  await screen.findByRole('slider', { name: label });
  fireGestureHandler(getByGestureTestId(`drag-${label}`), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    ...points.map((point) => ({ ...point, state: State.ACTIVE })),
    { state: State.END },
  ]);
}

/** Drags a vertical slider, which is 300 dp high, through `percents` of its height. */
export function dragSlider(label: string, percents: number[]): Promise<void> {
  return dragControl(
    label,
    percents.map((percent) => ({ y: 300 - percent * 3 })),
  );
}
