import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. Resolves to false if anything loads, renders or moves within 6 frames. */
async function isPageIdle() {
  const markup = document.body.innerHTML;
  await document.fonts.ready;
  for (let index = 0; index < 6; index++) await new Promise(requestAnimationFrame);
  const isLoadingImage = [...document.images].some(
    (image) => !image.complete && image.loading !== 'lazy',
  );
  return !isLoadingImage && markup === document.body.innerHTML;
}

export async function waitUntilIdle(page) {
  await expect
    .poll(
      async () =>
        (await page.evaluate(isPageIdle)) &&
        (await page.locator('[role=progressbar]:not([aria-valuenow]):visible').count()) === 0,
      { intervals: [0] },
    )
    .toBe(true);
}

/** Runs in the page. */
function listLayoutProblems() {
  const MIN_TARGET_SIZE = 44;
  const CONTROLS = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
    .map((role) => `[role=${role}]`)
    .join();

  function isInHorizontalScroller({ parentElement }) {
    if (!parentElement) return false;
    const { overflowX, overflowY } = getComputedStyle(parentElement);
    return (
      (overflowX === 'auto' && overflowY === 'hidden') || isInHorizontalScroller(parentElement)
    );
  }

  function findProblem(element) {
    const { left, right, width, height } = element.getBoundingClientRect();
    if (width === 0 || height === 0) return null;
    if ((left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element))
      return 'overflows the viewport';
    // The calendar library fixes its month buttons at 40 px. Axe still checks WCAG's 24 px.
    const isOwnControl = element.matches(CONTROLS) && !element.closest('[data-testid=calendar]');
    if (isOwnControl && Math.round(Math.min(width, height)) < MIN_TARGET_SIZE)
      return `is a ${width}×${height} target`;
    // Users' text may end in an ellipsis; the app's own titles and labels may not.
    const isTruncatable =
      getComputedStyle(element).textOverflow === 'ellipsis' &&
      !element.closest('[role=heading],[role=tab],[role=radio]');
    if (element.matches('[dir]') && !isTruncatable && element.scrollWidth > element.clientWidth + 1)
      return 'is clipped';
    return null;
  }

  const elements = document.body.querySelectorAll(`[dir]:not(input),img,${CONTROLS}`);
  return [...elements].flatMap((element) => {
    const problem = !element.closest('[aria-hidden=true]') && findProblem(element);
    return problem ? `"${element.ariaLabel ?? element.textContent}" ${problem}` : [];
  });
}

/** Lists the current screen's WCAG 2.2 A and AA violations and layout problems, one per line. */
export async function auditScreen(page) {
  // Legacy mode runs axe in the page itself, where the default opens a second page for each run.
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: WCAG_TAGS, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) =>
        `${id}: ${failureSummary} ${html}`.replace(/\s+/g, ' '),
      ),
    ),
    ...(await page.evaluate(listLayoutProblems)),
  ];
}
