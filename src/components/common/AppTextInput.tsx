/** A text input with the app's type style, theme colours and keyboard appearance. */
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Typography } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { getDirectionStyle } from './AppText';

export interface AppTextInputProps extends TextInputProps {
  /** Accessible name. */
  label: string;
  ref?: Ref<TextInput>;
}

export const AppTextInput = ({ label, style, ...inputProps }: AppTextInputProps) => {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.secondary}
      selectionColor={colors.accent}
      {...inputProps}
      style={[styles.input, getDirectionStyle(inputProps.value), style]}
    />
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    color: colors.text,
    fontFamily: Typography.body.fontFamily,
    fontSize: Typography.body.fontSize,
    minWidth: 0,
  },
}));
