/** The twelve palette colours as swatches. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PALETTE } from '../../constants/palette';
import { Radius, Spacing } from '../../constants/theme';
import { findPaletteColor } from '../../domain/display/theme';
import { useTheme } from '../../hooks/useTheme';
import { FormField } from './FormField';
import { Icon } from './Icon';
import { RadioGroup } from './RadioGroup';
import { Touchable } from './Touchable';

interface ColorPickerProps {
  label: string;
  value: string;
  onChange(storedColor: string): void;
}

export const ColorPicker = ({ label, value, onChange }: ColorPickerProps) => {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const selectedColor = findPaletteColor(value);
  return (
    <FormField label={label}>
      <RadioGroup label={label} style={styles.grid}>
        {PALETTE.map(color => (
          <Touchable
            key={color.name}
            role="radio"
            label={t(`colors.${color.name}`)}
            aria-checked={color === selectedColor}
            onPress={() => onChange(color.light)}
            style={styles.cell}
          >
            <View style={[styles.swatch, { backgroundColor: color[scheme] }]}>
              {color === selectedColor && <Icon name="checkmark-sharp" color={colors.onAccent} />}
            </View>
          </Touchable>
        ))}
      </RadioGroup>
    </FormField>
  );
};

const styles = StyleSheet.create({
  grid: { columnGap: 0 },
  cell: { width: '16.6%', alignItems: 'center', paddingVertical: Spacing.xs },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
  },
});
