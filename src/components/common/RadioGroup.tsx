/** A named, wrapping row of mutually exclusive options. */
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Spacing } from '../../constants/theme';

interface RadioGroupProps {
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const RadioGroup = ({ label, children, style }: RadioGroupProps) => (
  <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.sm },
});
