/** A determinate progress bar. */
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Radius, Spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

interface ProgressBarProps {
  /** Accessible name. */
  label: string;
  value: number;
  /** Must be greater than 0. */
  maxValue: number;
  /** Defaults to the theme colour. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export const ProgressBar = ({ label, value, maxValue, color, style }: ProgressBarProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={[styles.track, style]}
    >
      <View
        style={[
          styles.fill,
          { width: `${(value / maxValue) * 100}%`, backgroundColor: color ?? colors.accent },
        ]}
      />
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    height: Spacing.sm,
    borderRadius: Radius.xs,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  fill: { height: '100%', borderRadius: Radius.xs },
}));
