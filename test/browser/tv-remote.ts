import type { Locator, Page } from 'playwright-core';

type ArrowKey = 'ArrowUp' | 'ArrowDown' | 'ArrowLeft' | 'ArrowRight';

const MAX_PRESS_COUNT = 15;
const MAX_SCROLL_COUNT = 4;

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

/** Presses every arrow key on every control that it reaches, and returns the labels of the controls that remain. */
export function listUnreachableControls(page: Page): Promise<string[]> {
  return page.evaluate((maxPressCount) => {
    const reached = new Set<Element | null>([document.activeElement]);
    // A Set's forEach also visits the elements that are added while it runs.
    reached.forEach((source) => {
      if (!(source instanceof HTMLElement)) return;
      ['ArrowUp', 'ArrowDown', 'ArrowLeft', 'ArrowRight'].forEach((key) => {
        source.focus();
        // A press can scroll, or move a caret, without moving the focus.
        for (let count = 0; count < maxPressCount && document.activeElement === source; count++) {
          source.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));
        }
        reached.add(document.activeElement);
      });
    });
    return Array.from(document.querySelectorAll('input, textarea, [tabindex="0"]'))
      .filter(
        (control) =>
          control.checkVisibility({ visibilityProperty: true }) && !control.closest('[aria-hidden="true"], [inert]'),
      )
      .filter((control) => !reached.has(control))
      .map((control) => control.getAttribute('aria-label') ?? control.textContent);
  }, MAX_SCROLL_COUNT);
}
