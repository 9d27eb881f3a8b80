import { useCallback, useEffect, useState } from 'react';
import { useDevice, useOnline } from '../../data/contexts';
import type { Product } from '../../ports';

/** The store's products: undefined while loading, empty if it has none to give. Prices are never cached. */
export function useProducts() {
  const { store } = useDevice();
  const isOnline = useOnline();
  const [products, setProducts] = useState<Product[]>();
  const load = useCallback(() => store.products().then(setProducts, () => setProducts([])), [store]);
  useEffect(() => void load(), [load, isOnline]);
  return { products, load };
}
