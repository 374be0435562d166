/** Every category with its list count. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CategoryRow } from '../components/categories/CategoryRow';
import { Button, EmptyState, RowGroup, Screen, ScrollBody } from '../components/common';
import { useActiveLists } from '../hooks/useActiveLists';
import { useCategoryEditor } from '../hooks/useCategoryEditor';
import { useCategoryIndex } from '../hooks/useCategoryIndex';

export const CategoriesScreen = () => {
  const { t } = useTranslation();
  const { visibleCategories } = useCategoryIndex();
  const { listCountByFilter } = useActiveLists();
  const openCategoryEditor = useCategoryEditor();

  return (
    <Screen
      title={t('categories.title')}
      footer={
        <Button label={t('categories.add')} icon="add" onPress={() => openCategoryEditor(null)} />
      }
    >
      {visibleCategories.length === 0 ? (
        <EmptyState
          icon="pricetags-outline"
          title={t('categories.emptyTitle')}
          hint={t('categories.emptyHint')}
        />
      ) : (
        <ScrollBody contentStyle={styles.content}>
          <RowGroup>
            {visibleCategories.map(category => (
              <CategoryRow
                key={category.id}
                category={category}
                listCount={listCountByFilter[category.id] ?? 0}
              />
            ))}
          </RowGroup>
        </ScrollBody>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
});
