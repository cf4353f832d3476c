import { PHONE_VIEWPORT } from '../support/preview/previewApp.js';

const SETTLE_DELAY_MS = 250;
const NARROW_VIEWPORT = { width: 320, height: 640 };

// Tall enough to show what is below the first screenful.
const TALL_NARROW_VIEWPORT = { width: 320, height: 1920 };

const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT, fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, fontScale: 1 },
  { name: 'large-dark', colorScheme: 'dark', viewport: TALL_NARROW_VIEWPORT, fontScale: 2 },
  { name: 'large-light', colorScheme: 'light', viewport: NARROW_VIEWPORT, fontScale: 2 },
];

/**
 * Runs in the page. A browser has no system text size, so this scales each text as a phone would,
 * up to its `maxFontSizeMultiplier`. That prop never reaches the DOM and is read from React's tree.
 */
function applyFontScale(fontScale) {
  function findMaximumScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  document.getElementById('font-scale')?.remove();
  if (fontScale === 1) return;
  const rules = [...document.querySelectorAll('[dir="auto"], input, textarea')].map(
    (element, index) => {
      const scale = Math.min(fontScale, findMaximumScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = index;
      return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
    },
  );
  document.head.append(
    Object.assign(document.createElement('style'), {
      id: 'font-scale',
      textContent: rules.join('\n'),
    }),
  );
}

async function applyVariant(page, { colorScheme, viewport, fontScale }) {
  await page.evaluate(applyFontScale, 1);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.evaluate(applyFontScale, fontScale);
}

function setPanelHandleDisplay(page, display) {
  return page
    .getByLabel('Control panel')
    .evaluate((handle, value) => handle.style.setProperty('display', value), display);
}

/** Shows the current screen light and dark, at 390 × 844 and 320 wide with doubled text. */
export async function visitVariants(page, visitVariant) {
  await setPanelHandleDisplay(page, 'none');
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await visitVariant(variant.name);
  }
  await applyVariant(page, VARIANTS[0]);
  await setPanelHandleDisplay(page, '');
}
