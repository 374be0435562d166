/** The field that adds items, typed or pasted, with its suggestions. */
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Radius, Size, Spacing } from '../../constants/theme';
import { isTooLong, parseEntry } from '../../domain/listDetail/itemEntry';
import { useItemEntry } from '../../hooks/listDetail/useItemEntry';
import { createStylesHook } from '../../hooks/useTheme';
import type { Suggestion } from '../../stores/types';
import { IconButton } from '../common';
import { ItemTextInput } from './ItemTextInput';
import { LengthError } from './LengthError';
import { SuggestionBar } from './SuggestionBar';

const MAX_INPUT_HEIGHT = 104;

interface AddItemBarProps {
  autoFocus: boolean;
}

export const AddItemBar = ({ autoFocus }: AddItemBarProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const { text, changeText, submitText, applySuggestion } = useItemEntry();
  const lines = parseEntry(text);
  const overlongLine = lines.find(line => isTooLong(line.text));

  const handleAddPress = () => {
    inputRef.current?.focus();
    submitText();
  };

  const handleSuggestion = (suggestion: Suggestion) => {
    inputRef.current?.focus();
    applySuggestion(suggestion);
  };

  return (
    <>
      {overlongLine && <LengthError text={overlongLine.text} />}
      {lines.length === 1 && <SuggestionBar typedText={text} onSelect={handleSuggestion} />}
      <View style={styles.bar}>
        <ItemTextInput
          ref={inputRef}
          label={t('listDetail.add.field')}
          placeholder={t('listDetail.add.field')}
          value={text}
          autoFocus={autoFocus}
          // iOS applies a pending correction after Return, into the field that was just cleared.
          autoCorrect={false}
          spellCheck
          onChangeText={changeText}
          onSubmit={submitText}
          style={styles.input}
        />
        <IconButton
          label={t('listDetail.add.button')}
          icon="arrow-up"
          color="onAccent"
          onPress={handleAddPress}
          style={styles.addButton}
        />
      </View>
    </>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: Spacing.smd },
  input: {
    flex: 1,
    minHeight: Size.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: Spacing.md,
    paddingTop: Spacing.smd,
    paddingBottom: Spacing.smd,
    borderRadius: Radius.md,
    backgroundColor: colors.inset,
  },
  addButton: { borderRadius: Radius.pill, backgroundColor: colors.accent },
}));
