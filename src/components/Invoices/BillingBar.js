// An accepted quote's footer: one tap from here to its invoice.
import {useNavigation} from '@react-navigation/native';
import {ActionButton, ButtonRow, Stack} from '~components/Common';
import {activeFinalOf, draftFinalOf} from '~core/billing';
import {billingOffersOn} from '~core/jobs';
import {useInvoiceActions} from '~hooks/invoices/useInvoiceActions';

export const BillingBar = ({jobRecords}) => {
  const navigation = useNavigation();
  const {openInvoice, startInvoice, startDeposit} = useInvoiceActions();
  const jobId = jobRecords.job.id;
  const final = activeFinalOf(jobRecords);
  const offers = billingOffersOn(jobRecords);
  const isDepositDue = Boolean(offers.deposit);
  const draft = draftFinalOf(jobRecords);
  const start = draft ? 'Open the invoice' : 'Create invoice';
  return (
    <Stack gap="sm">
      {isDepositDue && (
        <ActionButton
          label="Bill the deposit"
          onPress={() => startDeposit(jobId)}
        />
      )}
      <ButtonRow>
        <ActionButton
          grow
          kind="second"
          label="Go to the job"
          onPress={() => navigation.popTo('JobDetail', {jobId})}
        />
        {(final || draft || offers.final) && (
          <ActionButton
            grow
            kind={isDepositDue ? 'second' : 'main'}
            label={final ? `Open ${final.number}` : start}
            onPress={() =>
              final ? openInvoice(final.id) : startInvoice(jobId)
            }
          />
        )}
      </ButtonRow>
    </Stack>
  );
};
