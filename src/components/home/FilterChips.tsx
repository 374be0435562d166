/** Home's scrolling row of category filters. */
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import { ALL_LISTS, UNCATEGORIZED_LISTS, type ListFilter } from '../../domain/display/listFilter';
import { CategoryChips } from '../categories/CategoryChips';
import { Chip, RadioGroup } from '../common';

interface FilterChipsProps {
  filter: ListFilter;
  hasUncategorizedLists: boolean;
  onChange(filter: ListFilter): void;
}

export const FilterChips = memo(({ filter, hasUncategorizedLists, onChange }: FilterChipsProps) => {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <RadioGroup label={t('home.filterLabel')} style={styles.chips}>
        <Chip
          label={t('home.allLists')}
          isSelected={filter === ALL_LISTS}
          onPress={() => onChange(ALL_LISTS)}
        />
        <CategoryChips selectedId={filter} onSelect={onChange} />
        {hasUncategorizedLists && (
          <Chip
            label={t('categories.uncategorized')}
            isSelected={filter === UNCATEGORIZED_LISTS}
            onPress={() => onChange(UNCATEGORIZED_LISTS)}
          />
        )}
      </RadioGroup>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginTop: Spacing.sm },
  chips: { flexWrap: 'nowrap', paddingHorizontal: Spacing.md },
});
