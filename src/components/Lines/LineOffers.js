// Where a line differs from its measurement or its listed price, the one tap that goes back to it.
import {Notice} from '~components/Common';
import {asMeasured, atListedPrice, formatCount, formatMoney} from '~core';

export const LineOffers = ({entry, editor, currency, form}) => {
  const {line, measuredQty, isAdrift, listed} = entry;
  const take = async patch => {
    if (await editor.patch(patch)) {
      form.fill(patch);
    }
  };
  const measured = measuredQty !== null && formatCount(measuredQty, line.unit);
  const price = listed && formatMoney(listed.unitPrice, currency);

  return (
    <>
      {isAdrift && (
        <Notice
          tone="warning"
          text="The area or choice that this line came from has gone, so it keeps its last quantity."
        />
      )}
      {measured && line.source.fixedQty && (
        <Notice
          text={`Your quantity stays when the area is remeasured. It measures ${measured}.`}
          actions={[
            {label: `Use ${measured}`, onPress: () => take(asMeasured(entry))},
          ]}
        />
      )}
      {listed && listed.unitPrice !== line.unitPrice && (
        <Notice
          text={`Materials & Rates has this at ${price}.`}
          actions={[
            {
              label: `Use ${price}`,
              onPress: () => take(atListedPrice(line, listed)),
            },
          ]}
        />
      )}
    </>
  );
};
