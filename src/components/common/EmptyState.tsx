/** Explains why a screen has no content, and offers the next step. */
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  /** Action buttons. */
  children?: ReactNode;
}

export const EmptyState = ({ icon, title, hint, children }: EmptyStateProps) => (
  <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={styles.page}>
    <IconTile icon={icon} size="hero" />
    <View style={styles.block}>
      <AppText role="heading" aria-level={2} variant="display" style={styles.centered}>
        {title}
      </AppText>
      <AppText color="secondary" style={styles.centered}>
        {hint}
      </AppText>
    </View>
    {children ? <View style={styles.block}>{children}</View> : null}
  </ScrollView>
);

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.lg,
    padding: Spacing.lg,
    paddingBottom: Spacing.xxl,
  },
  block: { width: '100%', maxWidth: 310, gap: Spacing.smd },
  centered: { textAlign: 'center' },
});
