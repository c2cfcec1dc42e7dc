// Runs every tour in ./tours. With SCREENSHOT_DIRECTORY set, it also saves each state, at more sizes.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures.js';

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;
const SIZES = ['360x640', '1180x820', ...(SCREENSHOT_DIRECTORY ? ['390x844', '844x390'] : [])];
const FADE_MS = 250;

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

// Runs in the page.
function findSidewaysOverflow() {
  const isInSidewaysList = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInSidewaysList(element.parentElement));
  return [...document.querySelectorAll('[role], [dir], input, textarea')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return (
        width > 0 && (left < -1 || right > window.innerWidth + 1) && !isInSidewaysList(element)
      );
    })
    .map((element) => element.outerHTML.slice(0, 200));
}

for (const file of readdirSync(path.join(import.meta.dirname, 'tours'))) {
  const tourName = path.basename(file, '.js');
  for (const size of SIZES) {
    test(`the ${tourName} screens are accessible and fit ${size}`, async ({ app, page }) => {
      test.slow();
      const [width, height] = size.split('x').map(Number);
      await page.setViewportSize({ width, height });
      const { visitScreens } = await import(`./tours/${file}`);

      await visitScreens(app, async (stateName) => {
        // Contrast is measured only once a dialog has faded in or out.
        await page.waitForTimeout(FADE_MS);
        if (SCREENSHOT_DIRECTORY) {
          await page.screenshot({
            path: `${SCREENSHOT_DIRECTORY}/${size}/${tourName} ${stateName}.png`,
          });
        }
        expect.soft(await findAccessibilityViolations(page), stateName).toEqual([]);
        expect.soft(await page.evaluate(findSidewaysOverflow), stateName).toEqual([]);
      });
    });
  }
}
