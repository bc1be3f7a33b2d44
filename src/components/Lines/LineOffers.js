// Where a line differs from its measurement or its listed price, the tap that goes back to it.
import {Chip, Row, Words} from '~components/Common';
import {formatCount, formatMoney} from '~core';

const Offer = ({text, label, onPress}) => (
  <Row wrap spread gap="sm">
    <Words variant="small" tone="muted">
      {text}
    </Words>
    <Chip label={label} onPress={onPress} />
  </Row>
);

export const QuantityOffer = ({entry: {line, measuredQty}, qty, form}) =>
  measuredQty !== null && qty !== measuredQty ? (
    <Offer
      text="Yours stays through a remeasure."
      label={`Use ${formatCount(measuredQty, line.unit)}`}
      onPress={() => form.fill({qty: measuredQty})}
    />
  ) : null;

export const PriceOffer = ({entry: {listed}, unitPrice, currency, form}) =>
  listed && unitPrice !== listed.unitPrice ? (
    <Offer
      text="From Materials & Rates:"
      label={`Use ${formatMoney(listed.unitPrice, currency)}`}
      onPress={() => form.fill(listed)}
    />
  ) : null;
