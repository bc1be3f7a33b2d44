// An accepted quote's footer: one tap from here to its invoice.
import {useNavigation} from '@react-navigation/native';
import {ActionButton, ButtonRow, Stack} from '~components/Common';
import {depositToBill, draftFinalOf, standingFinalOf} from '~core';
import {useInvoiceActions} from '~hooks/useInvoiceActions';

export const BillingBar = ({file}) => {
  const navigation = useNavigation();
  const {openInvoice, startInvoice, startDeposit} = useInvoiceActions();
  const jobId = file.job.id;
  const final = standingFinalOf(file);
  const isDepositDue = Boolean(depositToBill(file));
  const start = draftFinalOf(file) ? 'Open the invoice' : 'Create invoice';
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
        <ActionButton
          grow
          kind={isDepositDue ? 'second' : 'main'}
          label={final ? `Open ${final.number}` : start}
          onPress={() => (final ? openInvoice(final.id) : startInvoice(jobId))}
        />
      </ButtonRow>
    </Stack>
  );
};
