/** The bar pinned to the bottom of a screen. Toasts appear above it while its screen is focused. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Column } from './Column';
import { reserveFooterSpace } from './ToastHost';

interface FooterProps {
  children: ReactNode;
}

export const Footer = ({ children }: FooterProps) => {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => reserveFooterSpace(height), [height]));

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: Spacing.smd + insets.bottom }]}
    >
      <Column style={styles.content}>{children}</Column>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    paddingHorizontal: Spacing.md,
    paddingTop: Spacing.smd,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: Spacing.sm },
}));
