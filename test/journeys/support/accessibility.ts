import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SMALL_PHONE = { width: 320, height: 568 };

/** Runs in the page. Lists controls under 44 points, and text cut off without an ellipsis. */
const findLayoutProblems = () => {
  const root = document.querySelector('[role=dialog]') ?? document.getElementById('app');
  const findVisible = selector =>
    [...root.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    );
  const describeElement = element => element.getAttribute('aria-label') ?? element.textContent;

  const isTooSmall = element => {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  };

  const isClipped = element => {
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    const range = document.createRange();
    range.selectNodeContents(element);
    const hasEllipsis = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
    const text = (hasEllipsis ? element : range).getBoundingClientRect();
    let canScrollX = false;
    let canScrollY = false;
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      const box = ancestor.getBoundingClientRect();
      canScrollX ||= /auto|scroll/.test(overflowX);
      canScrollY ||= /auto|scroll/.test(overflowY) && box.height >= 44;
      const exceedsX = text.left < box.left - 1 || text.right > box.right + 1;
      const exceedsY = text.top < box.top - 1 || text.bottom > box.bottom + 1;
      if (
        (exceedsX && !canScrollX && overflowX !== 'visible') ||
        (exceedsY && !canScrollY && overflowY !== 'visible')
      ) {
        return true;
      }
    }
    return false;
  };

  const controls = findVisible(
    'button, a, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=link]',
  );
  const texts = findVisible('[dir]:not(input, textarea)').filter(
    element => element.firstChild?.nodeType === Node.TEXT_NODE,
  );
  return [
    ...controls
      .filter(isTooSmall)
      .map(element => `Target under 44 points: ${describeElement(element)}`),
    ...texts.filter(isClipped).map(element => `Clipped text: ${describeElement(element)}`),
  ];
};

/** Multiplies every stylesheet font size and line height, as the phone's text size setting does. */
const scaleText = (page, factor) =>
  page.evaluate(scaleFactor => {
    const styles = [...document.styleSheets]
      .flatMap(sheet => [...sheet.cssRules])
      .flatMap(rule => rule.style ?? []);
    for (const style of styles) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style[property]?.endsWith('px')) {
          style[property] = `${parseFloat(style[property]) * scaleFactor}px`;
        }
      }
    }
  }, factor);

const findAxeViolations = async page => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
};

/** Checks the current screen or sheet: axe in both appearances, then layout on a small phone at 100% and 200% text. */
export const expectAccessible = async page => {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect
      .poll(() => findAxeViolations(page), { message: `axe, ${colorScheme}`, timeout: 30_000 })
      .toEqual([]);
  }
  const originalViewport = page.viewportSize();
  await page.setViewportSize(SMALL_PHONE);
  await expect.poll(() => page.evaluate(findLayoutProblems), 'text at 100%').toEqual([]);
  await scaleText(page, 2);
  await expect.poll(() => page.evaluate(findLayoutProblems), 'text at 200%').toEqual([]);
  await scaleText(page, 0.5);
  await page.setViewportSize(originalViewport);
};
