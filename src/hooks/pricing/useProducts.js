// Materials & Rates as products to choose from.
import {useMemo} from 'react';
import {productsById} from '~core/pricing';
import {useRecords} from '~hooks/records/useRecordIndex';

export const useProductsById = () =>
  productsById(useRecords('material'), useRecords('labourRate'));

export const useProducts = () => {
  const products = useProductsById();
  return useMemo(() => [...products.values()], [products]);
};
