import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { pressButton, pressControl, renderApp, typeInField } from '../../../test/helpers/renderApp';
import { deferNextCall } from '../../../test/helpers/startStores';

const ITEMS = ['Towels', 'Hats', 'Sunscreen'];
const RESETS_AT = '2027-02-01T00:00:00.000Z';
const RECEIPT_MESSAGE = /^We couldn't verify your subscription/;

let services;
let billingCommands;
beforeEach(async () => {
  ({ services, billingCommands } = createTestServices());
  services.ai.generateChecklist.mockResolvedValue({ response: { items: ITEMS } });
  await renderApp(services);
});

const openForm = async () => {
  await pressButton('AI generate');
  await typeInField('Title', 'Beach weekend');
};

const submitForm = async () => {
  await openForm();
  await pressButton('Generate');
};

const editItem = async (currentText, text) => {
  await pressButton(`Edit ${currentText}`);
  await typeInField('Item text', text);
};

/** Presses twice before React renders, so that no disabled state can stop the second press. */
const pressButtonTwice = async name => {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
};

describe('the form', () => {
  test.each([
    ['Title', ' ', 'Give your list a title.'],
    ['Description', 'a'.repeat(301), 'Keep it to 300 characters.'],
  ])('sends nothing while the %s is invalid', async (label, text, expectedError) => {
    await openForm();
    await typeInField(label, text);
    await pressButton('Generate');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(services.ai.generateChecklist).not.toHaveBeenCalled();
  });

  test('spends once on a double tap', async () => {
    await openForm();
    await pressButtonTwice('Generate');

    expect(services.ai.generateChecklist).toHaveBeenCalledTimes(1);
  });

  test('shows a spinner during the request', async () => {
    deferNextCall(services.ai.generateChecklist);
    await submitForm();

    expect(screen.getByRole('button', { name: 'Generate' })).toBeBusy();
  });

  test('aborts the request when it is closed', async () => {
    deferNextCall(services.ai.generateChecklist);
    await submitForm();
    const [, signal] = services.ai.generateChecklist.mock.lastCall;
    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(signal.aborted).toBe(true));
  });

  test("shows the server's count after a reinstall", async () => {
    services.ai.fetchQuota.mockResolvedValue({ remaining: 1, resetsAt: RESETS_AT });
    await openForm();

    expect(await screen.findByText('1 of 3 left this month')).toBeOnTheScreen();
  });

  test('says at zero when generations return, and rolls over while it is open', async () => {
    services.ai.fetchQuota.mockResolvedValue({ remaining: 0, resetsAt: RESETS_AT });
    await openForm();
    await screen.findByText(/^Generations return on (January 31|February 1)/);

    services.clock.shiftTime(17 * millisecondsInDay);
    await act(async () => services.clock.advanceTime(millisecondsInMinute));

    expect(screen.getByText('3 of 3 left this month')).toBeOnTheScreen();
  });

  test('shows a subscriber no monthly count', async () => {
    await act(billingCommands.grant);
    await openForm();

    expect(screen.queryByText(/left this month/)).toBeNull();
  });
});

describe('the Preview', () => {
  test.each([
    ['blank', ' '],
    ['over-long', 'a'.repeat(201)],
  ])('keeps a %s edit and refuses to save it', async (_description, text) => {
    await submitForm();
    await editItem('Hats', text);
    await pressButton('Create list');

    expect(screen.getByText(/^Some items are empty or too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Item text')).toHaveProp('value', text);
  });

  test('refuses to save with every item dropped', async () => {
    await submitForm();
    for (const text of ITEMS) {
      await pressControl('checkbox', text);
    }
    await pressButton('Create list');

    expect(screen.getByText('Keep at least one item.')).toBeOnTheScreen();
  });

  test('creates one list on a double tap', async () => {
    await submitForm();
    await pressButtonTwice('Create list');
    await pressButton('Back');

    expect(await screen.findAllByRole('button', { name: /^List menu for/ })).toHaveLength(1);
  });

  test('Regenerate replaces the items and spends a generation', async () => {
    await submitForm();
    services.ai.generateChecklist.mockResolvedValue({ response: { items: ['Kite'] } });
    await pressButton('Regenerate');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Kite');
    expect(screen.getByText('1 of 3 left this month')).toBeOnTheScreen();
  });

  test('Regenerate asks before it replaces edited text', async () => {
    await submitForm();
    await editItem('Hats', 'Straw hats');
    await pressButton('Regenerate');

    expect(await screen.findByText('Replace your edits?')).toBeOnTheScreen();
    expect(services.ai.generateChecklist).toHaveBeenCalledTimes(1);
  });

  test('a failed Regenerate keeps the items and their state', async () => {
    await submitForm();
    await pressControl('checkbox', 'Hats');
    services.ai.generateChecklist.mockResolvedValue({ error: { code: 'model_failed' } });
    await pressButton('Regenerate');

    expect(screen.getByText("Couldn't generate, try again.")).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Hats' })).not.toBeChecked();
  });

  test('asks before it is left unsaved', async () => {
    await submitForm();
    await pressButton('Back');

    expect(await screen.findByText('Discard this preview?')).toBeOnTheScreen();
  });

  test('tells a subscriber that a refused receipt used the free quota', async () => {
    await act(billingCommands.grant);
    services.ai.generateChecklist.mockResolvedValue({
      response: { items: ITEMS, receiptRefused: true },
    });
    await submitForm();

    expect(await screen.findByText(RECEIPT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });
});
