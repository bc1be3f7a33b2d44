// A job's price, and how much of it is billed, paid and owed.
import {Card, Notice, TotalRows} from '~components/Common';
import {
  formatMoney,
  isBilledOver,
  jobAccountOf,
  jobTotalRowsOf,
  oldVatInWords,
} from '~core';
import {useBusiness, useRecord} from '~hooks/useBooks';
import {useInvoiceActions} from '~hooks/useInvoiceActions';

export const JobTotals = ({file}) => {
  const rows = jobTotalRowsOf(file);
  return (
    rows && (
      <Card>
        <TotalRows rows={rows} currency={jobAccountOf(file).currency} />
      </Card>
    )
  );
};

export const OldVatNotice = ({file}) => {
  const customer = useRecord('customer', file.job.customerId);
  const text = oldVatInWords(file, useBusiness(), customer);
  return (
    text && <Notice tone="warning" title="Your VAT has changed" text={text} />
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
      text="The job now comes to less than its invoices."
      actions={[
        {label: 'Credit the difference', onPress: () => creditExcess(file)},
      ]}
    />
  );
};
