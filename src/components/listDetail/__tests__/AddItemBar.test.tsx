import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import {
  pressButton,
  pressControl,
  renderApp,
  typeInField,
} from '../../../../test/helpers/renderApp';
import { getCheckbox, getItemTexts, openFirstList, renderList, submitField } from './renderList';

const FIELD = 'Add an item';
const OVERLONG_TEXT = 'a'.repeat(201);

const getField = () => screen.getByLabelText(FIELD);

test('Return adds exactly what was typed, despite a marker or a suggestion', async () => {
  await renderList({ lists: 2, items: 1 });
  await submitField(FIELD, '- Ite');
  await submitField(FIELD, 'Ite');

  expect(getItemTexts()).toEqual(['Item 1', '- Ite', 'Ite']);
  expect(getField()).toHaveDisplayValue('');
});

test('Return adds nothing for blank text', async () => {
  await renderList({ items: 1 });
  await submitField(FIELD, '   ');

  expect(getItemTexts()).toEqual(['Item 1']);
});

test('text over the limit stays in the field with the limit shown', async () => {
  await renderList({ items: 1 });
  await submitField(FIELD, OVERLONG_TEXT);

  expect(getField()).toHaveDisplayValue(OVERLONG_TEXT);
  expect(screen.getByText('201/200')).toBeOnTheScreen();
});

test('an item over the free limit opens the Paywall and stays in the field', async () => {
  await renderList({ items: 30 });
  await submitField(FIELD, 'Tent');
  await pressButton('Close');

  expect(await screen.findByLabelText(FIELD)).toHaveDisplayValue('Tent');
});

test('typed text is still there after leaving the list', async () => {
  await renderList();
  await typeInField(FIELD, 'Ten');
  await pressButton('Back');
  await openFirstList();

  expect(await screen.findByLabelText(FIELD)).toHaveDisplayValue('Ten');
});

test('typed text is still there after a restart', async () => {
  const { services } = await renderList();
  await typeInField(FIELD, 'Ten');
  await act(async () => services.lifecycle.setForeground(false));
  await renderApp(services);
  await openFirstList();

  expect(await screen.findByLabelText(FIELD)).toHaveDisplayValue('Ten');
});

test('a paste of 500 lines is one write', async () => {
  const { services, advanceTime } = await renderList({ isPro: true });
  await advanceTime(1000);
  const setManySpy = jest.spyOn(services.storage, 'setMany');
  await typeInField(FIELD, range(500).join('\n'));
  await advanceTime(1000);

  expect(screen.getByText('0/503')).toBeOnTheScreen();
  expect(setManySpy).toHaveBeenCalledTimes(1);
});

test('a pasted line over the limit stays in the field, and the others are added', async () => {
  await renderList({ items: 0 });
  await typeInField(FIELD, `Tent\n${OVERLONG_TEXT}\nMap`);

  expect(getItemTexts()).toEqual(['Tent', 'Map']);
  expect(getField()).toHaveDisplayValue(OVERLONG_TEXT);
});

test('one pasted line stays in the field without its line break', async () => {
  await renderList();
  await typeInField(FIELD, 'Tent\n');

  expect(getField()).toHaveProp('value', 'Tent');
});

test('one pasted line with a ticked box arrives ticked', async () => {
  await renderList({ items: 0 });
  await typeInField(FIELD, '- [x] Tent\n');

  expect(getCheckbox('Tent')).toBeChecked();
});

test('a pasted bullet after typed text begins a new item', async () => {
  await renderList({ items: 0 });
  await typeInField(FIELD, 'Milk');
  await typeInField(FIELD, 'Milk- Eggs\n- Bread');

  expect(getItemTexts()).toEqual(['Milk', 'Eggs', 'Bread']);
});

test('a pasted divider line is not an item', async () => {
  await renderList({ items: 0 });
  await typeInField(FIELD, 'Tent\n---\nMap');

  expect(getItemTexts()).toEqual(['Tent', 'Map']);
});

test('the suggestion for a ticked item unticks it instead of adding a copy', async () => {
  await renderList();
  await pressControl('checkbox', 'Item 2');
  await typeInField(FIELD, 'item 2');
  await pressButton('Uncheck “Item 2”');

  expect(getCheckbox('Item 2')).not.toBeChecked();
  expect(getItemTexts()).toHaveLength(3);
});
