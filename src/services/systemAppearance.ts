import { Appearance as NativeAppearance } from 'react-native';
import type { Appearance } from '../types/settings';

export interface SystemAppearance {
  /** Applies `appearance` to what the system draws for the app: share sheet, pickers and menus. */
  setAppearance(appearance: Appearance): void;
}

export const systemAppearance: SystemAppearance = {
  setAppearance: appearance =>
    NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
