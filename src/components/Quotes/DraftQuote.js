// The body of the Quote Editor before sending. Everything saves as it is typed.
import {
  AfterFirstFrame,
  Card,
  Column,
  Columns,
  LiveField,
  Section,
  Stack,
  TotalRows,
} from '~components/Common';
import {LinesEditor} from '~components/Lines';
import {quoteFields} from '~config/quoteFields';
import {isBilled} from '~core/billing';
import {formatMoney, plainTotalRows} from '~core/money';
import {isShared} from '~core/pricing';
import {depositAskedOn} from '~core/quotes';
import {useLiveFields} from '~hooks/forms/useLiveFields';
import {AcceptedVersionNotice} from './AnswerNotices';
import {QuotePlans} from './QuotePlans';
import {RevisionChanges} from './RevisionChanges';
import {WordingField} from './WordingField';

const detailHint = ({detail, lines}) =>
  detail === 'rooms' && lines.some(isShared)
    ? 'Each room’s price includes its share of the pooled materials. The invoice will do the same.'
    : detail !== 'lines' && 'The invoice will do the same.';

export const DraftQuote = ({jobRecords, quote, document, onProblem}) => {
  const saving = useLiveFields('quote', quote);
  const {currency} = document;
  const deposit = depositAskedOn(document).total;
  const live = name => ({
    field: quoteFields[name],
    value: quote[name],
    ...saving(name),
    onProblem: problem => onProblem(quoteFields[name].label, problem),
  });
  return (
    <Columns>
      <Column>
        <AcceptedVersionNotice {...{jobRecords, quote}} />
        <LinesEditor type="quote" id={quote.id} currency={currency}>
          {document.lines.length > 0 && (
            <Card>
              <TotalRows rows={plainTotalRows(document)} currency={currency} />
            </Card>
          )}
          <RevisionChanges {...{jobRecords, quote, document}} />
        </LinesEditor>
      </Column>
      <Column>
        <AfterFirstFrame>
          <Section title="On the quote">
            <Card>
              <Stack gap="lg">
                <WordingField name="scope" {...{quote, onProblem}} />
                <WordingField name="exclusions" {...{quote, onProblem}} />
                {!isBilled(jobRecords) && (
                  <LiveField
                    {...live('depositPercent')}
                    hint={
                      deposit > 0 &&
                      `${formatMoney(deposit, currency)}, to invoice when they accept`
                    }
                  />
                )}
                <LiveField {...live('detail')} hint={detailHint(document)} />
                {(currency === 'GBP' || quote.cancellationNotice) && (
                  <LiveField
                    {...live('cancellationNotice')}
                    value={document.cancellationNotice}
                  />
                )}
              </Stack>
            </Card>
          </Section>
          <QuotePlans {...{jobRecords, quote}} lines={document.lines} />
        </AfterFirstFrame>
      </Column>
    </Columns>
  );
};
