// Materials & Rates as products to choose from.
import {useMemo} from 'react';
import {productsById} from '~core';
import {useRecords} from './useBooks';

export const useProductsById = () =>
  productsById(useRecords('material'), useRecords('labourRate'));

export const useProducts = () => {
  const products = useProductsById();
  return useMemo(() => [...products.values()], [products]);
};
