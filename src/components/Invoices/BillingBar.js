// An accepted quote's footer: one tap from here to its invoice.
import {useNavigation} from '@react-navigation/native';
import {ActionButton, ButtonRow, Stack} from '~components/Common';
import {billingOffersOn, draftFinalOf, standingFinalOf} from '~core';
import {useInvoiceActions} from '~hooks/useInvoiceActions';

export const BillingBar = ({file}) => {
  const navigation = useNavigation();
  const {openInvoice, startInvoice, startDeposit} = useInvoiceActions();
  const jobId = file.job.id;
  const final = standingFinalOf(file);
  const offers = billingOffersOn(file);
  const isDepositDue = Boolean(offers.deposit);
  const draft = draftFinalOf(file);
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
