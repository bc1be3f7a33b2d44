// An invoice or a credit note: edited while it is a draft, and followed until it is paid.
import {useState} from 'react';
import {MissingRecord} from '~components/Common';
import {DraftInvoice} from '~components/Invoices/DraftInvoice';
import {InvoiceMenu} from '~components/Invoices/InvoiceMenu';
import {PaymentBar} from '~components/Invoices/PaymentBar';
import {PaymentSheet} from '~components/Invoices/PaymentSheet';
import {NewPortionSheet} from '~components/Invoices/PortionSheet';
import {SentInvoice} from '~components/Invoices/SentInvoice';
import {DocumentFrame, SendBar} from '~components/Sending';
import {creditNoteFields, invoiceNameOf, invoiceTotalRows} from '~core/billing';
import {useInvoice} from '~hooks/invoices/useInvoice';
import {useSendFlow} from '~hooks/sending/useSendFlow';

export const InvoiceEditor = ({route}) => {
  const id = route.params?.invoiceId;
  const current = useInvoice(id);
  const flow = useSendFlow('invoice', id);
  const [sheet, onAsk] = useState(null);
  if (!current) {
    return <MissingRecord what="invoice" />;
  }
  const {jobRecords, invoice, document, status} = current;
  const isDraft = status === 'draft';
  const name = invoiceNameOf(jobRecords, invoice);
  const {label, amount} = invoiceTotalRows(document, jobRecords).at(-1);
  const onClose = () => onAsk(null);

  return (
    <>
      <DocumentFrame
        title={name}
        {...{flow, document, isDraft}}
        onMore={() => onAsk('menu')}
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
      </DocumentFrame>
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
          {...{jobRecords, onClose}}
        />
      )}
    </>
  );
};
