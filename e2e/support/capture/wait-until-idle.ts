import type { Page } from '@playwright/test';

const IDLE_FRAME_COUNT = 3;

/** Waits for consecutive frames without a DOM change, CSS transition, SQL statement or font load. */
export function waitUntilIdle(page: Page) {
  return page.evaluate(async (requiredFrameCount) => {
    let idleFrameCount = 0;
    // A spinner changes the DOM on every frame.
    const isInSpinner = (node: Node) => node.parentElement?.closest('[role="progressbar"]');
    const isRunningTransition = (animation: Animation) =>
      animation.playState === 'running' && animation.effect?.getTiming().iterations !== Infinity;
    const observer = new MutationObserver((records) => {
      if (records.some(({ target }) => !isInSpinner(target))) idleFrameCount = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });

    while (idleFrameCount < requiredFrameCount) {
      // Playwright's clock replaces requestAnimationFrame; an animation ends on a real frame.
      await document.body.animate([], 1).finished;
      const isBusy =
        window.databaseFaults?.runningStatementCount > 0 ||
        document.fonts.status === 'loading' ||
        document.getAnimations().some(isRunningTransition);
      idleFrameCount = isBusy ? 0 : idleFrameCount + 1;
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}
