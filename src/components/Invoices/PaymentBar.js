// A sent invoice's footer: take the money, or else the step that follows.
import {useNavigation} from '@react-navigation/native';
import {ActionButton, ButtonRow} from '~components/Common';
import {isAwaitingPayment, sentFamilyOf} from '~core';
import {useInvoiceActions} from '~hooks/useInvoiceActions';
import {usePayments} from '~hooks/usePayments';
import {useSharePaper} from '~hooks/useSharePaper';

export const PaymentBar = ({file, invoice, status, balance, onAsk}) => {
  const navigation = useNavigation();
  const {openInvoice} = useInvoiceActions();
  const {markPaid} = usePayments(file, invoice);
  const sharePaper = useSharePaper();

  if (status === 'replaced') {
    const {id, number} = sentFamilyOf(file.invoices, invoice).at(-1);
    return (
      <ActionButton label={`Open ${number}`} onPress={() => openInvoice(id)} />
    );
  }
  const toJob = {
    label: 'Go to the job',
    onPress: () => navigation.popTo('JobDetail', {jobId: invoice.jobId}),
  };
  const last = balance?.payments.at(-1);
  const [second, main] = isAwaitingPayment(status)
    ? [
        {label: 'Record payment', onPress: () => onAsk('payment')},
        {label: 'Mark paid', onPress: markPaid},
      ]
    : [
        last && {
          label: 'Share receipt',
          onPress: () => sharePaper('payment', last.id),
        },
        toJob,
      ];
  return (
    <ButtonRow>
      {second && (
        <ActionButton key={second.label} grow kind="second" {...second} />
      )}
      <ActionButton key={main.label} grow {...main} />
    </ButtonRow>
  );
};
