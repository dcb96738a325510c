import { router } from 'expo-router';
import { type Direction, findNextRectIndex, isHorizontal } from './focus-finder';
import { readFocusProps } from './focus-props';
import { findTopModal, isScroller, listControls, listTextScrollers } from './focusables';

const SYNC_INTERVAL_MS = 100;
const DIRECTIONS: Partial<Record<string, Direction>> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};
const OVERRIDE_PROPS = {
  up: 'nextFocusUp',
  down: 'nextFocusDown',
  left: 'nextFocusLeft',
  right: 'nextFocusRight',
} as const;

function focusElement(element: HTMLElement): void {
  element.focus({ preventScroll: true });
  element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}

function findNextElement(
  source: HTMLElement,
  candidates: HTMLElement[],
  direction: Direction,
): HTMLElement | undefined {
  const rects = candidates.map((candidate) => candidate.getBoundingClientRect());
  return candidates[findNextRectIndex(source.getBoundingClientRect(), rects, direction)];
}

/** Returns whether `scroller` moved. */
function scrollHalfPage(scroller: HTMLElement, direction: Direction): boolean {
  const sign = direction === 'down' || direction === 'right' ? 1 : -1;
  const offsetName = isHorizontal(direction) ? 'scrollLeft' : 'scrollTop';
  const previousOffset = scroller[offsetName];
  scroller[offsetName] += (sign * (isHorizontal(direction) ? scroller.clientWidth : scroller.clientHeight)) / 2;
  return scroller[offsetName] !== previousOffset;
}

/** As on Android, each enclosing scroll view handles the key first, and scrolls when it has no further control. */
function moveFocus(root: Document, source: HTMLElement, direction: Direction): void {
  const candidates = [...listControls(root), ...listTextScrollers(root)];
  const overrideTarget = readFocusProps(root).get(source)?.[OVERRIDE_PROPS[direction]];
  const override = candidates.find((candidate) => candidate === overrideTarget);
  if (override) return focusElement(override);

  for (let ancestor: HTMLElement | null = source; ancestor; ancestor = ancestor.parentElement) {
    const scroller = ancestor;
    if (!isScroller(scroller, direction)) continue;
    const descendants = candidates.filter((candidate) => scroller.contains(candidate));
    const descendant = findNextElement(source, descendants, direction);
    if (descendant) return focusElement(descendant);
    if (scrollHalfPage(scroller, direction)) return;
  }
  const target = findNextElement(source, candidates, direction);
  if (target) focusElement(target);
}

function isTextInput(element: Element): element is HTMLInputElement | HTMLTextAreaElement {
  return element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement;
}

/** A text input keeps Left and Right until its caret is at that end. */
function movesCaret(element: HTMLElement, direction: Direction): boolean {
  if (!isTextInput(element) || !isHorizontal(direction)) return false;
  return direction === 'left' ? element.selectionStart !== 0 : element.selectionEnd !== element.value.length;
}

/** Returns a function that applies `hasTVPreferredFocus`, and gives a default focus when no control has it. */
function createFocusSync(root: Document): () => void {
  let appliedRequests = new Set<HTMLElement>();
  let lastFocused: HTMLElement | undefined;
  /** The controls that had the focus when a screen or a modal covered them, oldest first. */
  let coveredControls: HTMLElement[] = [];

  return () => {
    const controls = listControls(root);
    if (lastFocused && !controls.includes(lastFocused)) coveredControls.push(lastFocused);
    coveredControls = coveredControls.filter((element) => element.isConnected);

    const requests = [...readFocusProps(root)].filter(([, props]) => props.hasTVPreferredFocus).map(([key]) => key);
    const newRequest = requests.find((element) => !appliedRequests.has(element) && controls.includes(element));
    appliedRequests = new Set(requests.filter((element) => appliedRequests.has(element) || element === newRequest));

    const current = [...controls, ...listTextScrollers(root)].find((element) => element === root.activeElement);
    const target =
      newRequest ?? current ?? coveredControls.findLast((element) => controls.includes(element)) ?? controls[0];
    // Focusing an element would take the keyboard from the panel beside the preview's frame.
    if (target && target !== current && root.hasFocus()) focusElement(target);
    coveredControls = coveredControls.filter((element) => !controls.includes(element));
    lastFocused = target;
  };
}

/** Makes a keyboard act as an Android TV remote: the arrows are the D-pad, Enter is its centre, and Escape is Back. */
export function startFocusSearch(root: Document): void {
  const syncFocus = createFocusSync(root);

  function handleKeyDown(event: KeyboardEvent): void {
    // A modal handles Escape by itself, on keyup.
    if (event.key === 'Escape' && !findTopModal(root) && router.canGoBack()) return router.back();
    syncFocus();
    const source = root.activeElement;
    if (!(source instanceof HTMLElement)) return;
    const direction = DIRECTIONS[event.key];
    const isMove = direction !== undefined && !movesCaret(source, direction);
    const isPress = event.key === 'Enter' && !isTextInput(source);
    if (!isMove && !isPress) return;

    event.preventDefault();
    event.stopPropagation();
    if (isMove) moveFocus(root, source, direction);
    else if (!event.repeat) source.click();
  }

  // The browser's own focus outline would hide a control that lacks the app's ring.
  root.head.insertAdjacentHTML('beforeend', '<style>:focus { outline: none }</style>');
  root.addEventListener('keydown', handleKeyDown, { capture: true });
  setInterval(syncFocus, SYNC_INTERVAL_MS);
}
