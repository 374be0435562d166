/** A grid of the category icons, with the selected one drawn in the category's colour. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CATEGORY_ICONS, type CategoryIcon } from '../../constants/categoryIcons';
import { Radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { FormField, Icon, RadioGroup, Touchable } from '../common';

interface IconPickerProps {
  value: string;
  /** The category's stored colour. */
  color: string;
  onChange(icon: CategoryIcon): void;
}

export const IconPicker = ({ value, color, onChange }: IconPickerProps) => {
  const { t } = useTranslation();
  const { colors, resolveColor } = useTheme();
  return (
    <FormField label={t('categories.icon')}>
      <RadioGroup label={t('categories.icon')} style={styles.grid}>
        {CATEGORY_ICONS.map(icon => (
          <Touchable
            key={icon}
            role="radio"
            label={t(`categories.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={[styles.cell, icon === value && { backgroundColor: resolveColor(color) }]}
          >
            <Icon name={icon} color={icon === value ? colors.onAccent : colors.secondary} />
          </Touchable>
        ))}
      </RadioGroup>
    </FormField>
  );
};

const styles = StyleSheet.create({
  grid: { columnGap: 0, justifyContent: 'center' },
  cell: { width: '12.5%', alignItems: 'center', justifyContent: 'center', borderRadius: Radius.md },
});
