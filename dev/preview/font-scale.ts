import { Dimensions, type TextProps } from 'react-native';

const SCALED_ATTRIBUTE = 'data-scaled-text';
/** React Native for Web gives a `dir` attribute to each outermost `Text` and to each `TextInput`. */
const UNSCALED_SELECTOR = `body [dir="auto"]:not([${SCALED_ATTRIBUTE}])`;
const STYLE_RULE = `[${SCALED_ATTRIBUTE}] { font-size: var(--font-size) !important; line-height: var(--line-height) !important; }`;

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** The DOM does not carry the two props that limit scaling, so they are read from the components that rendered `element`. */
function getMaxFontScale(element: Element): number {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
  for (let owner = fiber?.return; owner && typeof owner.type !== 'string'; owner = owner.return) {
    if (owner.memoizedProps?.allowFontScaling === false) return 1;
    if (owner.memoizedProps?.maxFontSizeMultiplier) return owner.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleNewText(fontScale: number): void {
  const measurements = [...document.querySelectorAll<HTMLElement>(UNSCALED_SELECTOR)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    if (scale === 1) continue;
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--line-height', lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${scale})`);
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

/**
 * Imitates Android's font size setting, and returns its setter. Scaling is linear, which is the worst case: Android 14
 * and later enlarge big text less. Call it before the first render, so that its `Dimensions` listener runs first.
 */
export function createFontScaleSetter(): (fontScale: number) => void {
  let currentScale = 1;
  const observer = new MutationObserver(() => scaleNewText(currentScale));
  document.head.appendChild(document.createElement('style')).textContent = STYLE_RULE;
  // A browser always reports 1, and `Dimensions.set` throws there.
  Dimensions.addEventListener('change', () => Object.assign(Dimensions.get('window'), { fontScale: currentScale }));

  function rescaleAllText(): void {
    observer.disconnect();
    for (const element of document.querySelectorAll(`[${SCALED_ATTRIBUTE}]`)) element.removeAttribute(SCALED_ATTRIBUTE);
    if (currentScale === 1) return;
    scaleNewText(currentScale);
    observer.observe(document.body, { childList: true, subtree: true });
  }

  return (fontScale) => {
    if (fontScale === currentScale) return;
    currentScale = fontScale;
    rescaleAllText();
    // The render that follows gives some text another size.
    requestAnimationFrame(() => requestAnimationFrame(rescaleAllText));
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
