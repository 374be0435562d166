/** The heading at the top of an import step. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { AppText } from '../common';

interface ImportHeadingProps {
  title: string;
  hint: string;
  /** Notices shown below the hint. */
  children?: ReactNode;
}

export const ImportHeading = ({ title, hint, children }: ImportHeadingProps) => (
  <View style={styles.heading}>
    <View style={styles.text}>
      <AppText role="heading" aria-level={2} variant="display">
        {title}
      </AppText>
      <AppText color="secondary">{hint}</AppText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: Spacing.md, paddingHorizontal: Spacing.md },
  text: { gap: Spacing.xs },
});
