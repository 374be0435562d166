/**
 * A labelled text field with a grapheme counter and an error line.
 * Text over `maxGraphemes` is kept and flagged, never cut.
 */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countGraphemes } from '../../../contract/text';
import { Radius, Size, Spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FormField } from './FormField';

interface TextFieldProps extends Omit<
  AppTextInputProps,
  'maxLength' | 'style' | 'onFocus' | 'onBlur'
> {
  value: string;
  maxGraphemes: number;
  error?: string | null;
}

export const TextField = ({ maxGraphemes, error, ...inputProps }: TextFieldProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const graphemeCount = countGraphemes(inputProps.value.trim());
  const isTooLong = graphemeCount > maxGraphemes;
  const errorMessage = isTooLong ? t('common.tooLong', { maxLength: maxGraphemes }) : error;
  useAnnouncement(errorMessage);

  return (
    <FormField label={inputProps.label}>
      <AppTextInput
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
        ]}
      />
      <View style={styles.footer}>
        {errorMessage ? (
          <AppText role="alert" variant="detail" color="danger" style={styles.error}>
            {errorMessage}
          </AppText>
        ) : null}
        <AppText variant="detail" color={isTooLong ? 'danger' : 'secondary'}>
          {t('common.fraction', { value: graphemeCount, total: maxGraphemes })}
        </AppText>
      </View>
    </FormField>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    minHeight: Size.button,
    paddingHorizontal: Spacing.md,
    paddingTop: Spacing.smd,
    paddingBottom: Spacing.smd,
    borderRadius: Radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 2 * Size.button, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  footer: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: Spacing.md,
    marginTop: -Spacing.xs,
  },
  error: { flex: 1 },
}));
