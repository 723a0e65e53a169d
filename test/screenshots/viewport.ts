import type { Page, ViewportSize } from '@playwright/test';

// A list measures, renders and measures again, one frame for each step.
const LAYOUT_FRAME_COUNT = 4;

export async function resizeViewport(page: Page, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}

/** Waits until queries have rendered and animations have ended, except for endless progress bars. */
export function waitForStableDom(page: Page): Promise<void> {
  return page.evaluate(
    (idleMs) =>
      new Promise<void>((resolve) => {
        let timer = setTimeout(stopObserving, idleMs);
        const observer = new MutationObserver((mutations) => {
          const isProgress = ({ target }) => target.parentElement?.closest('[role="progressbar"]');
          if (mutations.every(isProgress)) return;
          clearTimeout(timer);
          timer = setTimeout(stopObserving, idleMs);
        });
        function stopObserving() {
          observer.disconnect();
          resolve();
        }
        observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      }),
    150,
  );
}
