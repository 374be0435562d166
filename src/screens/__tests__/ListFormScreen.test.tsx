import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { pressButton, pressControl, renderApp, typeInField } from '../../../test/helpers/renderApp';

beforeEach(() => renderApp(createTestServices().services));

test('a blank title is refused with the reason', async () => {
  await pressButton('New list');
  await typeInField('Title', '   ');
  await pressButton('Save');

  expect(screen.getByText('Give your list a title.')).toBeOnTheScreen();
});

test('a title over the limit stays in the field, and the limit is shown', async () => {
  await pressButton('New list');
  await typeInField('Title', 'a'.repeat(81));
  await pressButton('Save');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(81));
  expect(screen.getByText('Keep it to 80 characters.')).toBeOnTheScreen();
});

test('the counter counts an emoji sequence as one character', async () => {
  await pressButton('New list');
  await typeInField('Title', '👨‍👩‍👧‍👦🇯🇵');

  expect(screen.getByText('2/80')).toBeOnTheScreen();
});

test('a new list starts with the default style', async () => {
  await pressButton('Settings');
  await pressControl('radio', 'Numbered');
  await pressButton('Back');
  await pressButton('New list');

  expect(screen.getByRole('radio', { name: 'Numbered' })).toBeChecked();
});

test('the keyboard follows the appearance setting', async () => {
  await pressButton('Settings');
  await pressControl('radio', 'Dark');
  await pressButton('Back');
  await pressButton('New list');

  expect(screen.getByLabelText('Title')).toHaveProp('keyboardAppearance', 'dark');
});

test('closing the form with typed text asks first', async () => {
  await pressButton('New list');
  await typeInField('Title', 'Trip');
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Trip');
});
