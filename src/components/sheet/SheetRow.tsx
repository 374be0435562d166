/** A filled row in a sheet: an action, or a radio option if `isSelected` is given. */
import { Radius, Size, Spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import type { MenuOption } from '../../hooks/useSheet';
import { AppText, Badge, Icon, Touchable } from '../common';

interface SheetRowProps extends MenuOption {
  /** Glyph colour. Defaults to the text colour. */
  color?: string;
  isSelected?: boolean;
}

export const SheetRow = ({
  label,
  icon,
  color,
  badge,
  isDestructive,
  isSelected,
  onSelect,
}: SheetRowProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const textColor = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityValue={{ text: badge }}
      onPress={() => onSelect()}
      style={styles.row}
    >
      <Icon name={icon} color={color ?? colors[textColor]} />
      <AppText variant="rowTitle" color={textColor} style={styles.label}>
        {label}
      </AppText>
      {badge ? <Badge label={badge} /> : null}
      {isSelected && <Icon name="checkmark" color={colors.accent} />}
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.smd,
    minHeight: Size.button,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.md,
    backgroundColor: colors.inset,
  },
  label: { flex: 1 },
}));
