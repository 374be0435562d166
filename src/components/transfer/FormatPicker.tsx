/** Chooses the file formats of an export. */
import { useTranslation } from 'react-i18next';
import { EXPORT_FORMATS, type ExportFormat } from '../../stores/transfer/exportLists';
import { FormField, OptionCard, RadioGroup } from '../common';

interface FormatPickerProps {
  value: ExportFormat;
  onChange(format: ExportFormat): void;
}

export const FormatPicker = ({ value, onChange }: FormatPickerProps) => {
  const { t } = useTranslation();
  return (
    <FormField label={t('transfer.export.format')}>
      <RadioGroup label={t('transfer.export.format')}>
        {EXPORT_FORMATS.map(format => (
          <OptionCard
            key={format}
            title={t(`transfer.export.formats.${format}.title`)}
            description={t(`transfer.export.formats.${format}.description`)}
            isSelected={format === value}
            onSelect={() => onChange(format)}
          />
        ))}
      </RadioGroup>
    </FormField>
  );
};
