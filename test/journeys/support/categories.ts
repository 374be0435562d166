import { chooseCardMenuOption, getField, getRadio, pressButton } from './actions';

/** From any screen with an "Add category" button, fills in the sheet and saves. */
export const submitCategory = async (page, name) => {
  await pressButton(page, 'Add category');
  await getField(page, 'Name').fill(name);
  await pressButton(page.getByRole('dialog'), 'Save');
};

/** From Home, creates a category and returns to Home. */
export const createCategory = async (page, name) => {
  await pressButton(page, 'Categories');
  await submitCategory(page, name);
  await pressButton(page, 'Back');
};

export const moveListToCategory = async (page, title, categoryName) => {
  await chooseCardMenuOption(page, title, 'Move to category');
  await getRadio(page.getByRole('dialog'), categoryName).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
};
