/** Entry point of the browser preview: hands the stand-ins to the app. */
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewDevice, type PreviewCommands } from './createPreviewDevice';
import { Panel } from './Panel';
import { emulatePhoneInput } from './phoneInput';

declare global {
  interface Window {
    standIns: PreviewCommands;
  }
}

const query = new URLSearchParams(location.search);
const { services, commands } = createPreviewDevice({
  deviceId: query.get('device') ?? 'a',
  cloudId: query.get('cloud') ?? 'default',
});
window.standIns = commands;
emulatePhoneInput();

createRoot(document.getElementById('app')!).render(<App services={services} />);
createRoot(document.getElementById('panel')!).render(<Panel commands={commands} />);
