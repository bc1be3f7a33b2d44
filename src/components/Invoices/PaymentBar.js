// A sent invoice's footer: take the money, or else the step that follows.
import {useNavigation} from '@react-navigation/native';
import {ActionButton, ButtonRow} from '~components/Common';
import {payableOn} from '~core/billing';
import {sentFamilyOf} from '~core/quotes';
import {useInvoiceActions} from '~hooks/invoices/useInvoiceActions';
import {usePayments} from '~hooks/invoices/usePayments';
import {useSharePrintable} from '~hooks/sending/useSharePrintable';

export const PaymentBar = ({
  jobRecords,
  invoice,
  status,
  balance,
  today,
  onAsk,
}) => {
  const navigation = useNavigation();
  const {openInvoice} = useInvoiceActions();
  const {markPaid} = usePayments(invoice);
  const sharePrintable = useSharePrintable();

  if (status === 'replaced') {
    const {id, number} = sentFamilyOf(jobRecords.invoices, invoice).at(-1);
    return (
      <ActionButton label={`Open ${number}`} onPress={() => openInvoice(id)} />
    );
  }
  const toJob = {
    label: 'Go to the job',
    onPress: () => navigation.popTo('JobDetail', {jobId: invoice.jobId}),
  };
  const record = {label: 'Record payment', onPress: () => onAsk('payment')};
  const last = balance?.payments.findLast(({isCreditMove}) => !isCreditMove);
  const receipt = last && {
    label: 'Share receipt',
    onPress: () => sharePrintable('payment', last.id),
  };
  const payable = balance && payableOn(balance, today);
  const [second, main] =
    payable > 0
      ? [record, {label: 'Mark paid', onPress: () => markPaid(payable)}]
      : [receipt, status === 'retained' ? record : toJob];
  return (
    <ButtonRow>
      {second && (
        <ActionButton key={second.label} grow kind="second" {...second} />
      )}
      <ActionButton key={main.label} grow {...main} />
    </ButtonRow>
  );
};
