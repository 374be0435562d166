/** The list title field, shared by every form that names a list. */
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { MAX_LENGTH } from '../../../contract/limits';
import { TextField } from '../common';

interface TitleFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'editable' | 'onChangeText' | 'onSubmitEditing' | 'placeholder' | 'returnKeyType'
> {
  value: string;
  /** The "required" error appears only after a submit attempt. */
  isSubmitted: boolean;
}

export const TitleField = ({ isSubmitted, ...inputProps }: TitleFieldProps) => {
  const { t } = useTranslation();
  const isMissing = isSubmitted && inputProps.value.trim() === '';
  return (
    <TextField
      label={t('lists.form.title')}
      maxGraphemes={MAX_LENGTH.title}
      error={isMissing ? t('lists.form.titleRequired') : null}
      returnKeyType="done"
      {...inputProps}
    />
  );
};
