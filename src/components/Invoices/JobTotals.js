// A job's price, and how much of it is billed, paid and owed.
import {Card, Notice, TotalRows} from '~components/Common';
import {
  isBilledOver,
  jobAccountOf,
  jobTotalRowsOf,
  oldVatInWords,
} from '~core/billing';
import {formatMoney} from '~core/money';
import {useInvoiceActions} from '~hooks/invoices/useInvoiceActions';
import {useBusiness, useRecord} from '~hooks/records/useRecordIndex';

export const JobTotals = ({jobRecords}) => {
  const rows = jobTotalRowsOf(jobRecords);
  return (
    rows && (
      <Card>
        <TotalRows rows={rows} currency={jobAccountOf(jobRecords).currency} />
      </Card>
    )
  );
};

export const OldVatNotice = ({jobRecords}) => {
  const customer = useRecord('customer', jobRecords.job.customerId);
  const text = oldVatInWords(jobRecords, useBusiness(), customer);
  return (
    text && <Notice tone="warning" title="Your VAT has changed" text={text} />
  );
};

/** As when an omission is agreed after the final invoice has gone. */
export const OverbilledNotice = ({jobRecords}) => {
  const {creditExcess} = useInvoiceActions();
  const account = jobAccountOf(jobRecords);
  if (!isBilledOver(jobRecords)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={`Billed ${formatMoney(-account.unbilled.total, account.currency)} too much`}
      text="The job now comes to less than its invoices."
      actions={[
        {
          label: 'Credit the difference',
          onPress: () => creditExcess(jobRecords),
        },
      ]}
    />
  );
};
