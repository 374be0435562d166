/** A form control under its visible label. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface FormFieldProps {
  label: string;
  children: ReactNode;
}

export const FormField = ({ label, children }: FormFieldProps) => (
  <View style={styles.field}>
    <AppText variant="label">{label}</AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: Spacing.sm },
});
