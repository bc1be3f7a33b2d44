// Materials & Rates as products to choose from.
import {useMemo} from 'react';
import {listedProductsOf} from '~core';
import {useRecords} from './useBooks';

export const useProducts = () => {
  const materials = useRecords('material');
  const labourRates = useRecords('labourRate');
  return useMemo(
    () => listedProductsOf(materials, labourRates),
    [materials, labourRates],
  );
};
