/** A pill that selects one option of a group, or runs an action if `isSelected` is omitted. */
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Radius, Spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  /** Glyph colour. Defaults to the theme colour. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export const Chip = ({ label, onPress, isSelected, icon, color, style }: ChipProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && (
          <Icon
            name={icon}
            size={16}
            color={isSelected ? colors.onAccent : (color ?? colors.accent)}
          />
        )}
        <AppText
          variant="detailStrong"
          color={isSelected ? 'onAccent' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: Spacing.xxs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
