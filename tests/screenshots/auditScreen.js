import axe from 'axe-core';

const MINIMUM_TARGET_SIZE = 48;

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

/** Returns a line for each serious axe-core violation, small touch target and clipped text. */
export async function auditScreen(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] }),
  );
  const axeProblems = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`),
    );
  return [...axeProblems, ...(await page.evaluate(findLayoutProblems, MINIMUM_TARGET_SIZE))];
}
