// A form's `product` and `qty`: something from Materials & Rates, and how much of it, in its own unit.
import {Field, useFieldValues} from '~components/Common';
import {formatUnit} from '~core/money';
import {soldUnitOf} from '~core/tiling';
import {ProductField} from './ProductField';

const anything = () => true;

export const ProductAmount = ({form, accepts = anything}) => {
  const {product, qty = null} = useFieldValues(form).values;
  return (
    <>
      <Field
        form={form}
        name="product"
        as={ProductField}
        accepts={accepts}
        adds="other"
      />
      <Field
        form={form}
        name="qty"
        suffix={product && formatUnit(soldUnitOf(product), qty)}
      />
    </>
  );
};
