// For Home: what customers have answered through their links, so that a yes is not missed.
import {useMemo} from 'react';
import {Card, Section} from '~components/Common';
import {freshOnlineAnswers} from '~core/quotes';
import {QuoteRow} from './QuoteRow';

const MOST_SHOWN = 5;

export const OnlineAnswers = ({recordIndex, today}) => {
  const answers = useMemo(
    () => freshOnlineAnswers(recordIndex, today).slice(0, MOST_SHOWN),
    [recordIndex, today],
  );
  return (
    answers.length > 0 && (
      <Section title="Answered online">
        <Card rows>
          {answers.map(({quote}) => (
            <QuoteRow key={quote.id} quote={quote} showJob />
          ))}
        </Card>
      </Section>
    )
  );
};
