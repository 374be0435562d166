import { sortBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { Plan } from '../../../contract/products';
import type { Product } from '../../types/billing';
import { useServices } from '../useServices';

const PLAN_ORDER: Plan[] = ['annual', 'monthly'];

export interface ProductSelection {
  /** Null while loading; empty if the store is unreachable or offers nothing. */
  products: Product[] | null;
  selectedProduct: Product | undefined;
  selectPlan(plan: Plan): void;
  reloadProducts(): void;
}

/** Loads the store's products and tracks the selected one, which starts as the first. */
export const useProducts = (): ProductSelection => {
  const { billing } = useServices();
  const [products, setProducts] = useState<Product[] | null>(null);
  const [selectedPlan, selectPlan] = useState<Plan | null>(null);
  const isLoading = products === null;

  useEffect(() => {
    if (isLoading) {
      billing?.getProducts().then(
        storeProducts =>
          setProducts(sortBy(storeProducts, [({ plan }) => PLAN_ORDER.indexOf(plan)])),
        () => setProducts([]),
      );
    }
  }, [billing, isLoading]);

  return {
    products,
    selectedProduct: products?.find(({ plan }) => plan === selectedPlan) ?? products?.[0],
    selectPlan,
    reloadProducts: () => setProducts(null),
  };
};
