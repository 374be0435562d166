import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MenuOption } from './useSheet';
import { useStores } from './useStores';

/** Returns the two ways to create a list in `categoryId`. At the free limit both open the Paywall. */
export const useCreateOptions = (categoryId: string | null): MenuOption[] => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lists } = useStores();

  const openForm = (routeName: 'ListForm' | 'AiGenerate') => {
    const blockedBy = lists.checkNewList();
    if (blockedBy) {
      navigation.navigate('Paywall', { reason: blockedBy });
    } else {
      navigation.navigate(routeName, { categoryId });
    }
  };

  return [
    { label: t('home.newList'), icon: 'add', onSelect: () => openForm('ListForm') },
    { label: t('home.aiGenerate'), icon: 'sparkles', onSelect: () => openForm('AiGenerate') },
  ];
};
