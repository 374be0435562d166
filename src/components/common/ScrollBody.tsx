/** The scrolling content of a screen. It keeps the focused field above the keyboard and footer. */
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spacing } from '../../constants/theme';

/** Distance from the caret to the keyboard: the tallest footer plus a field's counter line. */
const CARET_CLEARANCE = 170;

interface ScrollBodyProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

export const ScrollBody = ({ children, contentStyle }: ScrollBodyProps) => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: Spacing.lg + insets.bottom },
        contentStyle,
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: Spacing.md, paddingHorizontal: Spacing.md, paddingTop: Spacing.lg },
});
