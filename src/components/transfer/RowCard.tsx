/** A card around a static `Row`, which a screen reader reads as one element. */
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Radius, Shadow, Spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

interface RowCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const RowCard = ({ children, style }: RowCardProps) => {
  const styles = useStyles();
  return (
    <View accessible style={[styles.card, style]}>
      {children}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    paddingVertical: Spacing.xs,
    borderRadius: Radius.md,
    backgroundColor: colors.surface,
    ...Shadow.small,
  },
}));
