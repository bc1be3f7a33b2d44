// A job's price, and how much of it is billed, paid and owed.
import {Card, Notice, TotalRows, Words} from '~components/Common';
import {
  formatMoney,
  isBilledOver,
  jobAccountOf,
  jobTotalRowsOf,
  newVatRateOn,
  standingFinalOf,
} from '~core';
import {useBusiness} from '~hooks/useBooks';
import {useInvoiceActions} from '~hooks/useInvoiceActions';

export const JobTotals = ({file}) => {
  const business = useBusiness();
  const rows = jobTotalRowsOf(file);
  const account = jobAccountOf(file);
  return (
    rows && (
      <Card>
        <TotalRows rows={rows} currency={account.currency} />
        {account.unbilled.subtotal > 0 &&
          newVatRateOn(file, account, business) !== null && (
            <Words variant="small" tone="warning">
              What is not billed yet is shown at the old VAT rate. The next
              invoice offers the new one.
            </Words>
          )}
      </Card>
    )
  );
};

/** As when an omission is agreed after the final invoice has gone. */
export const OverbilledNotice = ({file}) => {
  const {creditExcess} = useInvoiceActions();
  const account = jobAccountOf(file);
  if (!isBilledOver(file)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={`Billed ${formatMoney(-account.unbilled.total, account.currency)} too much`}
      text={`The job now comes to less than its invoices. ${standingFinalOf(file) ? 'Revise the final invoice, or credit' : 'Credit'} the difference.`}
      actions={[
        {label: 'Credit the difference', onPress: () => creditExcess(file)},
      ]}
    />
  );
};
