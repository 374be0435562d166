import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { pressButton, renderApp } from '../../../test/helpers/renderApp';

jest.mock('../../screens/PrivacyScreen', () => ({
  PrivacyScreen: () => {
    throw new TypeError('Private text');
  },
}));

let services;
beforeEach(async () => {
  ({ services } = createTestServices());
  await renderApp(services);
  await pressButton('Settings');
});

const flushEvents = async () => {
  await act(async () => services.lifecycle.setForeground(false));
  return services.analytics.sendEvents.mock.calls.flatMap(([events]) => events);
};

test('each opened screen is reported by its route name', async () => {
  expect(await flushEvents()).toEqual([
    { type: 'screen_opened', screen: 'Home' },
    { type: 'screen_opened', screen: 'Settings' },
  ]);
});

test('a render error is reported as a non-fatal crash', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  await pressButton('Privacy');
  await screen.findByText('Something went wrong');
  logError.mockRestore();

  expect(await flushEvents()).toContainEqual(
    expect.objectContaining({ type: 'crash', errorType: 'TypeError', isFatal: false }),
  );
});
