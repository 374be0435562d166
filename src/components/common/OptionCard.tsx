/** A bordered radio option with a title and supporting text. */
import { View } from 'react-native';
import { Radius, Spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  description?: string;
  /** Emphasised text opposite the title, such as a price. */
  value?: string;
  isSelected: boolean;
  onSelect(): void;
}

export const OptionCard = ({
  title,
  description,
  value,
  isSelected,
  onSelect,
}: OptionCardProps) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={title}
      aria-checked={isSelected}
      accessibilityValue={{ text: [value, description].filter(Boolean).join(', ') }}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <CheckMark isChecked={isSelected} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="label">{title}</AppText>
          {value ? <AppText variant="label">{value}</AppText> : null}
        </View>
        {description ? (
          <AppText variant="detail" color="secondary">
            {description}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.smd,
    width: '100%',
    marginVertical: Spacing.xs,
    padding: Spacing.md,
    borderRadius: Radius.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: Spacing.sm,
  },
}));
