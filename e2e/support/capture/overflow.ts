import type { Page } from '@playwright/test';

/**
 * Returns the label of each text or control that crosses a side of the window, or of the nearest
 * bordered box around it. Horizontal scroll views and text that is clipped by design are exempt.
 */
export function findHorizontalOverflows(page: Page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;

    function isTextOrControl(element: Element) {
      const hasText = [...element.childNodes].some(
        (node) => node instanceof Text && node.data.trim() !== '',
      );
      return hasText || element.matches('input, textarea, button, [role="button"]');
    }

    function isShown(element: Element) {
      return (
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        // Excludes inline spans, which their text block may truncate, and screen reader text.
        element.clientWidth > 1 &&
        !element.closest('[aria-hidden="true"], [data-testid="clipped-text"], svg')
      );
    }

    function isOverflowing(element: Element) {
      const { left, right } = element.getBoundingClientRect();
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY, borderRightWidth } = getComputedStyle(parent);
        if (overflowX === 'auto' && overflowY === 'hidden') return false;
        if (borderRightWidth === '0px' && parent !== document.documentElement) continue;
        const box = parent.getBoundingClientRect();
        if (left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX) return true;
      }
      return false;
    }

    return [...document.body.querySelectorAll('*')]
      .filter((element) => isTextOrControl(element) && isShown(element) && isOverflowing(element))
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}
