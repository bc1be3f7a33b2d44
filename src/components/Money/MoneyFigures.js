// Home's four figures. Each opens its list on the Money tab.
import {useNavigation} from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import Wallet from 'lucide-react-native/icons/wallet';
import {memo} from 'react';
import {FigureCard, FigureGrid, Notice} from '~components/Common';
import {
  formatSums,
  invoicesToCheckIn,
  quotedIn,
  takingsIn,
} from '~core/billing';
import {formatMoney} from '~core/money';
import {quotesAwaitingReply} from '~core/quotes';
import {businessIn} from '~core/records';
import {countOf} from '~utils/countOf';

/** A tally for a FigureCard: one currency in large, and any others beneath it. */
export const figureOf = ({sums, count}, noun, usualCurrency, ...notes) => {
  const main = sums.find(({currency}) => currency === usualCurrency) ?? sums[0];
  const others = formatSums(sums.filter(sum => sum !== main));
  return {
    value: formatMoney(main?.amount ?? 0, main?.currency ?? usualCurrency),
    note: [others && `and ${others}`, countOf(count, noun), ...notes]
      .filter(Boolean)
      .join('\n'),
  };
};

const Figure = memo(({list, group, ...card}) => {
  const {navigate} = useNavigation();
  return (
    <FigureCard {...card} onPress={() => navigate('Money', {list, group})} />
  );
});

export const MoneyFigures = ({recordIndex, today}) => {
  const {navigate} = useNavigation();
  const {currency} = businessIn(recordIndex);
  const {owed, overdue, received, credit} = takingsIn(recordIndex, today);
  const quoted = quotedIn(quotesAwaitingReply(recordIndex, today));
  const toCheck = invoicesToCheckIn(recordIndex).length;
  return (
    <>
      {toCheck > 0 && (
        <Notice
          tone="warning"
          title={`${countOf(toCheck, 'invoice')} to check`}
          text="Something may have been billed, credited, paid or refunded twice."
          actions={[
            {
              label: 'Check now',
              onPress: () =>
                navigate('Money', {list: 'invoices', group: 'to_check'}),
            },
          ]}
        />
      )}
      <FigureGrid>
        <Figure
          label="Owed to you"
          icon={Wallet}
          list="invoices"
          group="owed"
          {...figureOf(
            owed,
            'invoice',
            currency,
            credit.count > 0 && `${formatSums(credit.sums)} held as credit`,
          )}
        />
        <Figure
          label="Overdue"
          icon={Clock}
          tone={overdue.count > 0 ? 'error' : 'neutral'}
          list="invoices"
          group="overdue"
          {...figureOf(overdue, 'invoice', currency)}
        />
        <Figure
          label="In this month"
          icon={Banknote}
          tone="success"
          list="payments"
          group="month"
          {...figureOf(received, 'payment', currency)}
        />
        <Figure
          label="Awaiting reply"
          icon={MailQuestionMark}
          {...figureOf(quoted, 'quote', currency)}
          list="quotes"
          group="waiting"
        />
      </FigureGrid>
    </>
  );
};
