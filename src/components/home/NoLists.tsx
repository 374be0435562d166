/** The empty state of Home, or of one category, with both create buttons. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MenuOption } from '../../hooks/useSheet';
import type { Category } from '../../types/records';
import { Button, EmptyState } from '../common';

interface NoListsProps {
  category: Category | null;
  hasArchivedLists: boolean;
  createOptions: MenuOption[];
}

export const NoLists = ({ category, hasArchivedLists, createOptions }: NoListsProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={category ? 'pricetag-outline' : 'checkmark-done'}
      title={
        category
          ? t('home.emptyCategoryTitle', { name: category.name })
          : t(hasArchivedLists ? 'home.allArchivedTitle' : 'home.emptyTitle')
      }
      hint={t(category ? 'home.emptyCategoryHint' : 'home.emptyHint')}
    >
      {createOptions.map(({ label, icon, onSelect }, index) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={onSelect}
        />
      ))}
      {hasArchivedLists && !category && (
        <Button
          variant="link"
          label={t('home.openArchive')}
          onPress={() => navigation.navigate('Archived')}
        />
      )}
    </EmptyState>
  );
};
