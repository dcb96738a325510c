import type { Page } from 'playwright-core';

export interface Control {
  role: string;
  /** Empty when a screen reader has nothing to announce. */
  label: string;
  width: number;
  height: number;
}

const ROLES = ['button', 'link', 'switch', 'checkbox', 'radio', 'tab', 'slider', 'menuitem', 'combobox'];
/** A `Pressable` without a role still has a tab index. The elements that trap the focus in a modal have the role `none`. */
const CONTROL_SELECTOR = [
  ...ROLES.map((role) => `[role="${role}"]`),
  'a[href], button, input, textarea',
  '[tabindex="0"]:not([role="presentation"], [role="none"])',
].join();

/** Lists the controls that the page lays out, including those that are scrolled out of view. Sizes are in dp. */
export function listControls(page: Page): Promise<Control[]> {
  return page.evaluate(
    (selector) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter(
          (element) =>
            element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden="true"]'),
        )
        .map((element) => ({
          role: element.getAttribute('role') ?? element.localName,
          // Icon glyphs are private-use characters.
          label: (element.getAttribute('aria-label') ?? element.innerText).replace(/\p{Co}/gu, '').trim(),
          width: element.offsetWidth,
          height: element.offsetHeight,
        })),
    CONTROL_SELECTOR,
  );
}
