import { useMemo } from 'react';
import { getCategoryIndex } from '../domain/categories';
import { useLibrary } from './useStores';

export const useCategoryIndex = () => {
  const categories = useLibrary(state => state.categories);
  return useMemo(() => getCategoryIndex(categories), [categories]);
};
