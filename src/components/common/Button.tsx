/** The app's labelled button. */
import type { StyleProp, ViewStyle } from 'react-native';
import { Radius, Size, Spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'onAccent',
  link: 'accent',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy && <Spinner color={contentColor} />}
      {!isBusy && icon && <Icon name={icon} color={colors[contentColor]} size={20} />}
      <AppText
        variant={variant === 'link' ? 'detailStrong' : 'label'}
        color={contentColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    maxWidth: '100%',
    minHeight: Size.button,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.md,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  link: { minHeight: Size.touchTarget, paddingHorizontal: Spacing.sm },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
