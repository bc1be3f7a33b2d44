// An invoice or a credit note: edited while it is a draft, and followed until it is paid.
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import {useState} from 'react';
import {MissingRecord, ScreenFrame} from '~components/Common';
import {DraftInvoice} from '~components/Invoices/DraftInvoice';
import {InvoiceMenu} from '~components/Invoices/InvoiceMenu';
import {PaymentBar} from '~components/Invoices/PaymentBar';
import {PaymentSheet} from '~components/Invoices/PaymentSheet';
import {NewPortionSheet} from '~components/Invoices/PortionSheet';
import {SentInvoice} from '~components/Invoices/SentInvoice';
import {SendBar, SendSheet} from '~components/Sending';
import {creditNoteFields, invoiceNameOf, invoiceTotalRows} from '~core';
import {useInvoice} from '~hooks/useInvoice';
import {useSendFlow} from '~hooks/useSendFlow';

export const InvoiceEditor = ({navigation, route}) => {
  const id = route.params?.invoiceId;
  const current = useInvoice(id);
  const flow = useSendFlow('invoice', id);
  const [sheet, onAsk] = useState(null);
  if (!current) {
    return <MissingRecord what="invoice" />;
  }
  const {file, invoice, document, status} = current;
  const isDraft = status === 'draft';
  const name = invoiceNameOf(file, invoice);
  const {label, amount} = invoiceTotalRows(document, file).at(-1);
  const onClose = () => onAsk(null);

  return (
    <>
      {/* Its key brings the top of the screen into view once the draft is sent. */}
      <ScreenFrame
        key={isDraft}
        title={name}
        subtitle={`${document.customer.name} · ${document.job.title}`}
        tools={[
          !isDraft && {
            icon: Eye,
            label: 'Preview PDF',
            onPress: () =>
              navigation.navigate('DocumentPreview', {type: 'invoice', id}),
          },
          {icon: Ellipsis, label: 'More', onPress: () => onAsk('menu')},
        ]}
        footer={
          isDraft ? (
            <SendBar
              {...{flow, label}}
              total={amount}
              currency={document.currency}
            />
          ) : (
            <PaymentBar {...current} onAsk={onAsk} />
          )
        }>
        {isDraft ? (
          <DraftInvoice {...current} onProblem={flow.holdFor} />
        ) : (
          <SentInvoice {...current} {...{flow, onAsk}} />
        )}
      </ScreenFrame>
      <SendSheet flow={flow} />
      {sheet === 'menu' && (
        <InvoiceMenu
          title={name}
          {...{invoice, status, flow, onAsk, onClose}}
        />
      )}
      {(sheet === 'payment' || sheet === 'refund') && (
        <PaymentSheet
          {...current}
          isRefund={sheet === 'refund'}
          onClose={onClose}
        />
      )}
      {sheet === 'credit' && (
        <NewPortionSheet
          start={creditNoteFields(invoice)}
          {...{file, onClose}}
        />
      )}
    </>
  );
};
