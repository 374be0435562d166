import { act, fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../App';

/** Renders the whole app on the native renderer and waits for Home. */
export const renderApp = async services => {
  await renderAsync(<App services={services} />);
  await screen.findByRole('heading', { name: 'Listwren' });
};

/** Presses a control and flushes the resulting updates, without waiting for its handler's promise. */
export const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
};

export const pressButton = name => pressControl('button', name);

export const typeInField = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
