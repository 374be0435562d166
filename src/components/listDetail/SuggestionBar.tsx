/** Completions of the add field's text, from the user's own items. */
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import { useListView } from '../../hooks/listDetail/useListView';
import { useLibrary, useStores } from '../../hooks/useStores';
import type { Suggestion } from '../../stores/types';
import { Chip } from '../common';

interface SuggestionBarProps {
  typedText: string;
  onSelect(suggestion: Suggestion): void;
}

export const SuggestionBar = ({ typedText, onSelect }: SuggestionBarProps) => {
  const { t } = useTranslation();
  const { library } = useStores();
  const { listId } = useListView();
  // A tick changes what a suggestion does, so suggestions follow the list's items.
  const items = useLibrary(state => state.itemsByListId.get(listId));
  const suggestions = useMemo(
    () => (items ? library.getSuggestions(listId, typedText) : []),
    [items, library, listId, typedText],
  );
  if (suggestions.length === 0) {
    return null;
  }

  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('listDetail.add.suggestions')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((suggestion, index) => (
        <Chip
          key={index}
          label={
            suggestion.tickedItemId
              ? t('listDetail.add.uncheckSuggestion', { text: suggestion.text })
              : suggestion.text
          }
          icon={suggestion.tickedItemId ? 'refresh' : 'add'}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -Spacing.md, marginTop: -Spacing.xs },
  chips: { gap: Spacing.sm, paddingHorizontal: Spacing.md },
});
