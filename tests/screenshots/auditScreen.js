import axe from 'axe-core';

const MINIMUM_TARGET_SIZE = 48;
const TRANSITION_TIMEOUT_MS = 2000;

/** Runs in the page. */
function findLayoutProblems(minimumTargetSize) {
  const describeElement = (element) => element.ariaLabel ?? element.textContent.slice(0, 40);
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));
  const findVisibleElements = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );

  const roleSelectors = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'].map(
    (role) => `[role="${role}"]`,
  );
  const smallTargets = findVisibleElements([...roleSelectors, 'input', 'textarea'].join()).filter(
    (control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumTargetSize,
  );
  const clippedTexts = findVisibleElements('[dir="auto"]').filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(text);
  });

  return [
    ...smallTargets.map(
      (control) => `target under ${minimumTargetSize} points: ${describeElement(control)}`,
    ),
    ...clippedTexts.map((text) => `text outside the screen: ${describeElement(text)}`),
  ];
}

/** Runs in the page. */
async function findAxeProblems() {
  const listWords = (text) =>
    text
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu)
      .join(' ');
  // axe compares a label with the visible text only, which has gaps in a row that is half scrolled away.
  const isCausedByScrolling = (ruleId, element) =>
    ruleId === 'label-content-name-mismatch' &&
    listWords(element.ariaLabel).includes(listWords(element.innerText));

  const { violations } = await globalThis.axe.run({
    resultTypes: ['violations'],
    elementRef: true,
  });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes
        .filter((node) => !isCausedByScrolling(id, node.element))
        .map((node) => `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`),
    );
}

async function findProblems(page) {
  return [
    ...(await page.evaluate(findAxeProblems)),
    ...(await page.evaluate(findLayoutProblems, MINIMUM_TARGET_SIZE)),
  ];
}

/** Returns a line for each serious axe-core violation, small touch target and clipped text. */
export async function auditScreen(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  if ((await findProblems(page)).length === 0) return [];
  // A problem counts only if it outlasts a transition: a sheet has no dialog role while it fades in.
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  return findProblems(page);
}
