/** Sheet content that moves an item to another active list. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Radius, Size, Spacing } from '../../constants/theme';
import { getCategoryGlyph } from '../../domain/display/categoryGlyph';
import { filterListsByTitle } from '../../domain/listDetail/moveTargets';
import { useActiveLists } from '../../hooks/useActiveLists';
import { useCategoryIndex } from '../../hooks/useCategoryIndex';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import type { Checklist } from '../../types/records';
import { AppText, AppTextInput } from '../common';
import { SheetBody } from '../sheet/SheetBody';
import { SheetRow } from '../sheet/SheetRow';

/** A sheet is not virtualised, so further lists are reached by search. */
const MAX_ROW_COUNT = 20;

interface MoveToListMenuProps {
  /** The list that holds the item. */
  listId: string;
  onSelect(targetList: Checklist): void;
}

export const MoveToListMenu = ({ listId, onSelect }: MoveToListMenuProps) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const { findCategory } = useCategoryIndex();
  const [query, setQuery] = useState('');
  const otherLists = useActiveLists().activeLists.filter(list => list.id !== listId);
  const matchingLists = filterListsByTitle(otherLists, query);

  const renderHint = (key: 'noLists' | 'noMatches' | 'moreLists') => (
    <AppText color="secondary" style={styles.hint}>
      {t(`listDetail.moveToList.${key}`)}
    </AppText>
  );

  if (otherLists.length === 0) {
    return renderHint('noLists');
  }
  return (
    <SheetBody>
      {otherLists.length > MAX_ROW_COUNT && (
        <AppTextInput
          label={t('listDetail.moveToList.search')}
          placeholder={t('listDetail.moveToList.search')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
          style={styles.search}
        />
      )}
      {matchingLists.slice(0, MAX_ROW_COUNT).map(list => (
        <SheetRow
          key={list.id}
          label={list.title}
          {...getCategoryGlyph(findCategory(list.categoryId), theme)}
          onSelect={() => onSelect(list)}
        />
      ))}
      {matchingLists.length === 0 && renderHint('noMatches')}
      {matchingLists.length > MAX_ROW_COUNT && renderHint('moreLists')}
    </SheetBody>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  search: {
    minHeight: Size.touchTarget,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  hint: { padding: Spacing.xs },
}));
