import { millisecondsInDay } from 'date-fns/constants';
import { DevSettings } from 'react-native';
import { FAULT_KINDS } from '../server/faultKinds';
import { STORE_MODES } from '../standIns/billing';
import type { createStandIns } from '../standIns/createStandIns';

type StandInCommands = ReturnType<typeof createStandIns>['commands'];

/** Adds the stand-in commands to React Native's Dev Menu. */
export function addDevMenuItems({ ai, billing, clock, cloud }: StandInCommands) {
  DevSettings.addMenuItem('Pro: grant', () => billing.grant());
  DevSettings.addMenuItem('Pro: lapse', () => billing.lapse());
  for (const mode of STORE_MODES) {
    DevSettings.addMenuItem(`App Store: ${mode}`, () => billing.setMode(mode));
  }
  DevSettings.addMenuItem('iCloud: sign in', () => cloud.signIn());
  DevSettings.addMenuItem('iCloud: sign out', () => cloud.signOut());
  for (const kind of FAULT_KINDS) {
    DevSettings.addMenuItem(`Next generation: ${kind}`, () => ai.next(kind));
  }
  DevSettings.addMenuItem('Clock: +31 days', () => clock.shift(31 * millisecondsInDay));
}
