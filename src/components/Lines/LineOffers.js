// Chips that reset a line's quantity to the measured one, or its price to the listed one.
import {Chip, Row, ThemedText, useFieldValues} from '~components/Common';
import {formatCount, formatMoney} from '~core/money';

const Offer = ({text, label, onPress}) => (
  <Row wrap spread gap="sm">
    <ThemedText variant="small" tone="muted">
      {text}
    </ThemedText>
    <Chip label={label} onPress={onPress} />
  </Row>
);

export const QuantityOffer = ({entry: {line, measuredQty}, form}) =>
  useFieldValues(form).values.qty !== measuredQty && measuredQty !== null ? (
    <Offer
      text="Yours stays through a remeasure."
      label={`Use ${formatCount(measuredQty, line.unit)}`}
      onPress={() => form.fill({qty: measuredQty})}
    />
  ) : null;

export const PriceOffer = ({entry: {listed}, currency, form}) =>
  useFieldValues(form).values.unitPrice !== listed?.unitPrice && listed ? (
    <Offer
      text="From Materials & Rates:"
      label={`Use ${formatMoney(listed.unitPrice, currency)}`}
      onPress={() => form.fill(listed)}
    />
  ) : null;
