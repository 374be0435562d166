/**
 * A scrolling screen with its actions in a pinned footer. Actions that would crowd out the
 * content, as with large text on a small phone, follow it in the scroll view instead.
 */
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

const MAX_PINNED_HEIGHT_RATIO = 0.3;

interface ActionScreenProps extends ComponentProps<typeof Screen> {
  /** Shown above `footer`. It is not measured, so that its appearance never moves the footer. */
  notice?: ReactNode;
}

export const ActionScreen = ({ children, footer, notice, ...headerProps }: ActionScreenProps) => {
  const { height: windowHeight } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const isPinned = footerHeight <= windowHeight * MAX_PINNED_HEIGHT_RATIO;

  const footerContent = (
    <View style={styles.stack}>
      {notice}
      <View
        style={styles.stack}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  );

  return (
    <Screen {...headerProps} keyboardMode="overlay" footer={isPinned && footerContent}>
      <ScrollBody>
        {children}
        {!isPinned && footerContent}
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  stack: { gap: Spacing.sm },
});
