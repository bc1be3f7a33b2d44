import {formatLongDay} from '../../core/calendar/index.js';
import {formatMoney} from '../../core/money/index.js';
import {sentFamilyOf, successorOf} from '../../core/quotes/index.js';
import {banner, buttonLink, linkToLater, pdfLink} from './parts.js';

const open = ({record}) => ({
  title: 'Your quote is ready',
  lines: [`You can accept it until ${formatLongDay(record.validUntil)}.`],
  links: [
    buttonLink(
      record.lines.some(line => line.optional) ? '#extras' : '#answer',
      'Accept or decline',
      'main',
    ),
  ],
});

const accepted = ({jobRecords, record, printable: {outcome, panels}}) => {
  const {business, currency} = record.frozen;
  const {deposit, isLost} = outcome.agreed;
  const latest = sentFamilyOf(jobRecords.quotes, record).at(-1);
  const isRevised = latest.id !== record.id;
  if (isLost) {
    return outcome;
  }
  return {
    tone: 'good',
    title: 'Accepted. Thank you.',
    lines: [
      ...outcome.lines,
      deposit > 0 && `The deposit is ${formatMoney(deposit, currency)}.`,
      isRevised
        ? `${business.name} has since sent ${latest.number}. This quote stands unless you accept that one.`
        : `To change anything, get in touch with ${business.name}.`,
    ],
    links: [
      isRevised && linkToLater(record, latest),
      panels.map(({anchor, title}) => buttonLink(`#${anchor}`, title, 'main')),
    ],
  };
};

const closed = ({jobRecords, record, printable: {outcome}}) => ({
  ...outcome,
  tone: ['declined', 'billed'].includes(outcome.status) ? 'plain' : 'warn',
  links: [
    outcome.status === 'replaced' &&
      linkToLater(record, successorOf(jobRecords, record)),
  ],
});

export const quoteBanner = linked => {
  const {outcome} = linked.printable;
  const wordsFor = outcome ? (outcome.agreed ? accepted : closed) : open;
  const {links = [], ...words} = wordsFor(linked);
  return banner({...words, links: [...links, pdfLink(linked.record)]});
};
