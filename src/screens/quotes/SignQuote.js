// The phone is in the customer's hands here, so it shows only what the quote does.
import {useState} from 'react';
import {
  ActionButton,
  Field,
  MissingRecord,
  ScreenFrame,
  Section,
  ThemedText,
  useFields,
  useLeaveGuard,
} from '~components/Common';
import {ExtrasPicker} from '~components/Quotes/ExtrasPicker';
import {QuoteWording} from '~components/Quotes/QuoteWording';
import {SignaturePad} from '~components/Quotes/SignaturePad';
import {signingFields} from '~config/quoteFields';
import {
  acceptanceInWords,
  answerProblem,
  decisionOn,
  extrasAgreedFor,
  isSignature,
} from '~core/quotes';
import {useQuote} from '~hooks/quotes/useQuote';
import {useQuoteActions} from '~hooks/quotes/useQuoteActions';

const Signing = ({navigation, jobRecords, quote, document}) => {
  const {decide} = useQuoteActions();
  const [extraIds, setExtraIds] = useState(() =>
    extrasAgreedFor(jobRecords, quote),
  );
  const [earlier] = useState(() => decisionOn(jobRecords, quote));
  const [isDrawing, setDrawing] = useState(false);
  const answer = {outcome: 'accepted', via: 'signature', extraIds};
  const form = useFields(signingFields, {
    values: {by: document.customer.name},
    check: ({by, signature}) => ({
      by: answerProblem(quote, {...answer, by})?.message,
      signature: !isSignature(signature) && signingFields.signature.missing,
    }),
  });
  useLeaveGuard(form);

  const accept = async signed => {
    if (await decide(quote, {...answer, ...signed}, earlier)) {
      navigation.goBack();
    }
  };
  const readInFull = () =>
    navigation.navigate('DocumentPreview', {type: 'quote', id: quote.id});

  return (
    <ScreenFrame
      title={`Accept ${quote.number}`}
      subtitle={document.business.name}
      scrollEnabled={!isDrawing}
      footer={
        <ActionButton label="Accept quote" onPress={form.submit(accept)} />
      }>
      <Section
        title={document.job.title}
        action={{label: 'Read in full', onPress: readInFull}}>
        <QuoteWording document={document} names={['scope', 'exclusions']} />
        <ExtrasPicker {...{document, extraIds}} onChange={setExtraIds} />
      </Section>
      {document.cancellationNotice && (
        <Field form={form} name="asksEarlyStart" />
      )}
      <ThemedText>{acceptanceInWords(document)}</ThemedText>
      <Field form={form} name="by" />
      <Field
        form={form}
        name="signature"
        as={SignaturePad}
        onDrawing={setDrawing}
      />
    </ScreenFrame>
  );
};

export const SignQuote = ({navigation, route}) => {
  const current = useQuote(route.params.quoteId);
  return current && current.status !== 'draft' ? (
    <Signing navigation={navigation} {...current} />
  ) : (
    <MissingRecord what="quote" />
  );
};
