/** The scrolling content of a sheet, above an optional pinned footer. */
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';

interface SheetBodyProps {
  children: ReactNode;
  footer?: ReactNode;
}

export const SheetBody = ({ children, footer }: SheetBodyProps) => (
  <>
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
    {footer ? <View style={styles.footer}>{footer}</View> : null}
  </>
);

const styles = StyleSheet.create({
  content: { gap: Spacing.sm, paddingHorizontal: Spacing.md },
  footer: { paddingHorizontal: Spacing.md, paddingTop: Spacing.smd },
});
