/** The heading at the top of an import step. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { Headline } from '../common';

interface ImportHeadingProps {
  title: string;
  hint: string;
  /** Notices shown below the hint. */
  children?: ReactNode;
}

export const ImportHeading = ({ title, hint, children }: ImportHeadingProps) => (
  <View style={styles.heading}>
    <Headline title={title} message={hint} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: Spacing.md, paddingHorizontal: Spacing.md },
});
