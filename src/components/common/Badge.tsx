/** A short tinted tag, such as "Pro" or "Archived". */
import { View } from 'react-native';
import { Font, Radius, Spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
}

export const Badge = ({ label }: BadgeProps) => {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="caption" color="accent" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    paddingHorizontal: Spacing.sm,
    paddingVertical: Spacing.xxs,
    borderRadius: Radius.pill,
    backgroundColor: colors.accentTint,
  },
  label: { fontFamily: Font.semiBold },
}));
