import { getCheckbox } from './support/actions';
import { expect, test } from './support/fixtures';
import { createAlphabetList, expectItems } from './support/items';

/** Ticks the first row and returns how many rows slide while it sinks. */
const countSinkTransitions = async page => {
  await createAlphabetList(page);
  const counter = await page.getByTestId('item-rows').evaluateHandle(rows => {
    const state = { transitionCount: 0 };
    rows.addEventListener('transitionrun', () => (state.transitionCount += 1));
    return state;
  });
  await getCheckbox(page, 'A').click();
  await expectItems(page, ['B', 'C', 'D', 'E', 'A']);
  return counter.evaluate(({ transitionCount }) => transitionCount);
};

test('rows slide when one sinks', async ({ page }) => {
  expect(await countSinkTransitions(page)).toBeGreaterThan(0);
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a row sinks without sliding', async ({ page }) => {
    expect(await countSinkTransitions(page)).toBe(0);
  });
});
