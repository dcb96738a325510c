import type { Locator, Page } from 'playwright-core';

type ArrowKey = 'ArrowUp' | 'ArrowDown' | 'ArrowLeft' | 'ArrowRight';

const MAX_PRESS_COUNT = 15;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Waits until `control` has the focus and shows the focus ring. */
export async function waitForFocus(control: Locator): Promise<void> {
  await control.and(control.page().locator(':focus')).getByTestId('focus-ring').waitFor();
}

function hasFocus(control: Locator): Promise<boolean> {
  return control.evaluate((element) => element === document.activeElement);
}

/** Presses `key` until `control` has the focus. */
export async function moveFocusTo(control: Locator, key: ArrowKey): Promise<void> {
  await control.waitFor();
  for (let pressCount = 0; !(await hasFocus(control)); pressCount++) {
    if (pressCount === MAX_PRESS_COUNT) throw new Error(`${pressCount} presses of ${key} did not reach ${control}.`);
    await control.page().keyboard.press(key);
  }
}

/** Presses Enter once `control` has the focus, which `key` moves there if given. */
export async function pressControl(control: Locator, key?: ArrowKey): Promise<void> {
  if (key) await moveFocusTo(control, key);
  await waitForFocus(control);
  await control.page().keyboard.press('Enter');
}
