/** Buttons for the stand-in commands, shown beside the phone frame in a wide window. */
import { millisecondsInDay } from 'date-fns/constants';
import { FAULT_KINDS } from '../server/faultKinds';
import { STORE_MODES } from '../standIns/billing';
import type { PreviewCommands } from './createPreviewDevice';

interface PanelProps {
  commands: PreviewCommands;
}

type PanelAction = [label: string, runAction: () => unknown];

const getSections = ({
  ai,
  billing,
  clock,
  cloud,
  seed,
  storage,
}: PreviewCommands): Record<string, PanelAction[]> => {
  const reloadAfter = (command: Promise<unknown>) => command.then(() => location.reload());
  return {
    Subscription: [
      ['Grant', billing.grant],
      ['Lapse', billing.lapse],
      ['Cancel renewal', billing.cancelRenewal],
      ['Grace period', billing.startGracePeriod],
      ['Invalid receipt', billing.invalidateReceipt],
    ],
    'App Store answers': STORE_MODES.map(mode => [mode, () => billing.setMode(mode)]),
    'Cloud account': [
      ['Sign in', cloud.signIn],
      ['Sign out', cloud.signOut],
      ['Open device B', () => window.open('/?device=b')],
    ],
    'Next generation': FAULT_KINDS.map(kind => [kind, () => ai.next(kind)]),
    Disk: [
      ['Full', () => storage.setDiskFull(true)],
      ['Not full', () => storage.setDiskFull(false)],
    ],
    Clock: [1, 31].map(dayCount => [
      `+${dayCount} d`,
      () => reloadAfter(clock.shift(dayCount * millisecondsInDay)),
    ]),
    'Seed (lists × items)': [
      { lists: 5, items: 30 },
      { lists: 1, items: 2000 },
      { lists: 1000, items: 50 },
    ].map(size => [`${size.lists} × ${size.items}`, () => reloadAfter(seed(size))]),
  };
};

export const Panel = ({ commands }: PanelProps) =>
  Object.entries(getSections(commands)).map(([title, actions]) => (
    <section key={title}>
      <h2>{title}</h2>
      {actions.map(([label, runAction]) => (
        <button key={label} type="button" onClick={() => runAction()}>
          {label}
        </button>
      ))}
    </section>
  ));
