/**
 * The input for item text, in which Return submits. It is multiline so that long text wraps, and
 * because a single-line input drops the line breaks of a paste.
 */
import { useState } from 'react';
import { findInsertedText } from '../../domain/listDetail/itemEntry';
import { AppTextInput, type AppTextInputProps } from '../common/AppTextInput';

interface ItemTextInputProps extends Omit<AppTextInputProps, 'onFocus'> {
  value: string;
  onChangeText(text: string): void;
  onSubmit(): void;
}

export const ItemTextInput = ({ onChangeText, onSubmit, ...inputProps }: ItemTextInputProps) => {
  const [hasFocused, setHasFocused] = useState(false);
  const endOffset = inputProps.value.length;

  // Some keyboards deliver Return as an inserted line feed, not as a submit event.
  const handleChangeText = (text: string) =>
    findInsertedText(inputProps.value, text) === '\n' ? onSubmit() : onChangeText(text);

  return (
    <AppTextInput
      {...inputProps}
      multiline
      selection={
        inputProps.autoFocus && !hasFocused ? { start: endOffset, end: endOffset } : undefined
      }
      onFocus={() => setHasFocused(true)}
      submitBehavior="submit"
      onChangeText={handleChangeText}
      onSubmitEditing={() => onSubmit()}
    />
  );
};
