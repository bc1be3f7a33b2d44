// A quote: edited while it is a draft, and followed to its answer once it is sent.
import {useState} from 'react';
import {MissingRecord} from '~components/Common';
import {AnswerBar} from '~components/Quotes/AnswerBar';
import {CopyQuoteSheet} from '~components/Quotes/CopyQuoteSheet';
import {DecisionSheet} from '~components/Quotes/DecisionSheet';
import {DraftQuote} from '~components/Quotes/DraftQuote';
import {QuoteMenu} from '~components/Quotes/QuoteMenu';
import {SentQuote} from '~components/Quotes/SentQuote';
import {DocumentFrame, SendBar} from '~components/Sending';
import {quoteNameOf} from '~core/quotes';
import {useQuote} from '~hooks/quotes/useQuote';
import {useSendFlow} from '~hooks/sending/useSendFlow';

export const QuoteEditor = ({route}) => {
  const {quoteId: id} = route.params;
  const current = useQuote(id);
  const flow = useSendFlow('quote', id);
  const [sheet, setSheet] = useState(null);
  if (!current) {
    return <MissingRecord what="quote" />;
  }
  const {jobRecords, quote, document, status} = current;
  const isDraft = status === 'draft';
  const name = quoteNameOf(jobRecords, quote);
  const onClose = () => setSheet(null);
  const onAsk = outcome => setSheet({name: 'decision', outcome});

  return (
    <>
      <DocumentFrame
        title={name}
        {...{flow, document, isDraft}}
        onMore={() => setSheet({name: 'menu'})}
        footer={
          isDraft ? (
            <SendBar
              flow={flow}
              total={document.total}
              currency={document.currency}
            />
          ) : (
            <AnswerBar {...current} onAsk={onAsk} />
          )
        }>
        {isDraft ? (
          <DraftQuote {...current} onProblem={flow.holdFor} />
        ) : (
          <SentQuote {...current} flow={flow} />
        )}
      </DocumentFrame>
      {sheet?.name === 'menu' && (
        <QuoteMenu
          title={name}
          onCopy={() => setSheet({name: 'copy'})}
          {...{jobRecords, quote, status, flow, onAsk, onClose}}
        />
      )}
      {sheet?.name === 'copy' && <CopyQuoteSheet {...{quote, onClose}} />}
      {sheet?.name === 'decision' && (
        <DecisionSheet {...current} outcome={sheet.outcome} onClose={onClose} />
      )}
    </>
  );
};
