import { type Direction, isHorizontal } from './focus-finder';

const CONTROL_SELECTOR = 'input, textarea, button, [tabindex="0"]';
/** react-native-web gives the role `none` to the ends of a modal's focus trap. */
const EXCLUDED_SELECTOR = ':disabled, [aria-disabled="true"], [tabindex="-1"], [role="none"]';
const HIDDEN_SELECTOR = '[aria-hidden="true"], [inert]';

export function findTopModal(root: Document): HTMLElement | undefined {
  return [...root.querySelectorAll<HTMLElement>('[aria-modal="true"]')].at(-1);
}

function isVisible(element: HTMLElement): boolean {
  return !element.closest(HIDDEN_SELECTOR) && element.checkVisibility({ visibilityProperty: true });
}

export function isScroller(element: HTMLElement, direction: Direction): boolean {
  const { overflowX, overflowY } = getComputedStyle(element);
  return isHorizontal(direction)
    ? element.scrollWidth > element.clientWidth && /auto|scroll/.test(overflowX)
    : element.scrollHeight > element.clientHeight && /auto|scroll/.test(overflowY);
}

/** The enabled controls of the top modal, or else of the visible screen. */
export function listControls(root: Document): HTMLElement[] {
  return [...(findTopModal(root) ?? root).querySelectorAll<HTMLElement>(CONTROL_SELECTOR)].filter(
    (element) => !element.matches(EXCLUDED_SELECTOR) && isVisible(element),
  );
}

/** Android lets a scroll view without controls take the focus, so that its text can be scrolled. */
export function listTextScrollers(root: Document): HTMLElement[] {
  return [...(findTopModal(root) ?? root).querySelectorAll('div')].filter(
    (element) => isScroller(element, 'down') && !element.querySelector(CONTROL_SELECTOR) && isVisible(element),
  );
}
