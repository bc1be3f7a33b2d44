// What a line that is being typed comes to, once it has a quantity and a price.
import {TotalRows} from '~components/Common';
import {formatCount, formatMoney, lineTotalOf} from '~core/money';

export const LineTotal = ({line, currency}) =>
  line?.qty != null && line.unitPrice != null ? (
    <TotalRows
      currency={currency}
      rows={[
        {
          label: `${formatCount(line.qty, line.unit)} × ${formatMoney(line.unitPrice, currency)}`,
          amount: lineTotalOf(line),
        },
      ]}
    />
  ) : null;
