/** The base of every control: it has a role, a name, a 44-point target and a pressed state. */
import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Size } from '../../constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export const Touchable = ({ label, role = 'button', style, ...pressableProps }: TouchableProps) => (
  <Pressable
    role={role}
    aria-label={label}
    {...pressableProps}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: Size.touchTarget, minHeight: Size.touchTarget },
  pressed: { opacity: 0.6 },
});
