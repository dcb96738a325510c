const STYLE_RULE = 'div[style*="display: none"] { display: flex !important; visibility: hidden; }';

/**
 * A screen that another covers keeps its layout on Android. The browser's stack gives it `display: none`, under which
 * every row of a FlashList measures 0 and the list mounts all of them.
 */
export function keepLayoutOfCoveredScreens(): void {
  document.head.appendChild(document.createElement('style')).textContent = STYLE_RULE;
}
