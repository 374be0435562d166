/** Rows for a `RowGroup`: static, pressable, and with a switch. */
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface RowProps {
  icon: IconName;
  /** Tile colour. Defaults to the theme colour. */
  color?: string;
  title: string;
  subtitle?: string;
  /** Short tag after the title, such as "Pro". */
  badge?: string;
  /** Replaces the chevron of an `ActionRow`; null removes it. */
  trailing?: ReactNode;
}

interface ActionRowProps extends RowProps {
  onPress(): void;
  isDisabled?: boolean;
}

interface SwitchRowProps extends Omit<RowProps, 'trailing'> {
  value: boolean;
  onValueChange(value: boolean): void;
}

const getDetails = ({ badge, subtitle }: RowProps) => [badge, subtitle].filter(Boolean).join(', ');

export const Row = ({ icon, color, title, subtitle, badge, trailing }: RowProps) => (
  <View style={styles.row}>
    <IconTile icon={icon} color={color} />
    <View style={styles.text}>
      <View style={styles.titleLine}>
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
        {badge ? <Badge label={badge} /> : null}
      </View>
      {subtitle ? (
        <AppText variant="detail" color="secondary">
          {subtitle}
        </AppText>
      ) : null}
    </View>
    {trailing}
  </View>
);

export const ActionRow = ({ onPress, isDisabled, ...rowProps }: ActionRowProps) => {
  const { colors } = useTheme();
  return (
    <Touchable
      label={rowProps.title}
      accessibilityValue={{ text: getDetails(rowProps) }}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={isDisabled && styles.disabled}
    >
      <Row
        trailing={<Icon name="chevron-forward" color={colors.secondary} size={18} />}
        {...rowProps}
      />
    </Touchable>
  );
};

export const SwitchRow = ({ value, onValueChange, ...rowProps }: SwitchRowProps) => {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      aria-checked={value}
      // iOS uses a switch's value for its state.
      accessibilityHint={getDetails(rowProps)}
      onPress={() => onValueChange(!value)}
    >
      <Row
        {...rowProps}
        trailing={
          <View aria-hidden>
            <Switch
              value={value}
              onValueChange={onValueChange}
              thumbColor={colors.switchThumb}
              trackColor={{ true: colors.accent, false: colors.border }}
            />
          </View>
        }
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.smd,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm + Spacing.xxs,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: Spacing.sm,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
  disabled: { opacity: 0.45 },
});
