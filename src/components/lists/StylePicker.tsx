/** Chooses one of the three list styles. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIST_STYLES, type ListStyle } from '../../types/records';
import { Chip, FormField, RadioGroup } from '../common';

interface StylePickerProps {
  label: string;
  value: ListStyle;
  onChange(style: ListStyle): void;
}

export const StylePicker = ({ label, value, onChange }: StylePickerProps) => {
  const { t } = useTranslation();
  return (
    <FormField label={label}>
      <RadioGroup label={label}>
        {LIST_STYLES.map(style => (
          <Chip
            key={style}
            label={t(`lists.styles.${style}`)}
            isSelected={style === value}
            onPress={() => onChange(style)}
            style={styles.chip}
          />
        ))}
      </RadioGroup>
    </FormField>
  );
};

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
