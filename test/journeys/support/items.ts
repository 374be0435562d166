import { expect } from '@playwright/test';
import {
  createList,
  getCard,
  getCheckbox,
  getField,
  getNamesInVisualOrder,
  pressButton,
  seedLists,
} from './actions';

/** Returns texts that wrap to different numbers of lines. */
export const createMixedTexts = textCount =>
  Array.from({ length: textCount }, (_, index) =>
    `Step ${index} ${'with a remark that fills another line '.repeat(index % 3)}`.trim(),
  );

export const expectItems = (page, texts) =>
  expect.poll(() => getNamesInVisualOrder(page.getByRole('checkbox'))).toEqual(texts);

/** Pastes `text` into the add field through the clipboard. */
export const pasteItems = async (page, text) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await getField(page, 'Add an item').click();
  await page.evaluate(clipboardText => navigator.clipboard.writeText(clipboardText), text);
  await page.keyboard.press('ControlOrMeta+V');
};

/** From Home, creates a list of the items A to E and stays on it. */
export const createAlphabetList = page => createList(page, 'Letters', ['A', 'B', 'C', 'D', 'E']);

/** Stores "List 1" with `itemCount` items, and opens it. */
export const openSeededList = async (page, itemCount) => {
  await seedLists(page, { lists: 1, items: itemCount });
  await getCard(page, 'List 1').click();
  await getCheckbox(page, 'Item 1').waitFor();
};

export const startEditing = async (page, text, newText) => {
  await pressButton(page, `Edit ${text}`);
  await getField(page, 'Item text').fill(newText);
};

export const getScrollOffset = page =>
  page.getByTestId('item-rows').evaluate(scroller => scroller.scrollTop);

/** Returns the text of the row at `y` in the window. */
export const getItemTextAt = (page, y) =>
  page.evaluate(
    pointY => document.elementFromPoint(24, pointY)?.closest('[role=checkbox]')?.ariaLabel,
    y,
  );
