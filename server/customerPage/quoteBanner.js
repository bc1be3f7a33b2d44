import {
  acceptanceOf,
  dayAt,
  decisionOn,
  formatLongDay,
  formatMoney,
  sentFamilyOf,
  successorOf,
} from '../../core/index.js';
import {banner, buttonLink, linkToLater, pdfLink} from './parts.js';

const decidedOn = ({createdAt}, timeZone) =>
  formatLongDay(dayAt(createdAt, timeZone));

const accepted = ({file, record, timeZone}, firm) => {
  const {decision, extras, total, deposit, currency} = acceptanceOf(
    file,
    record,
  );
  const money = amount => formatMoney(amount, currency);
  const latest = sentFamilyOf(file.quotes, record).at(-1);
  const isRevised = latest.id !== record.id;
  return {
    tone: 'good',
    title: 'Accepted. Thank you.',
    lines: [
      `Accepted${decision.by && ` by ${decision.by}`} on ${decidedOn(decision, timeZone)}, for ${money(total)}.`,
      extras.length > 0 &&
        `That includes: ${extras.map(({description}) => description).join('; ')}.`,
      deposit.total > 0 && `The deposit is ${money(deposit.total)}.`,
      decision.asksEarlyStart &&
        'You asked for the work to begin before your 14 days to cancel are over.',
      isRevised
        ? `${firm} has since sent ${latest.number}. This quote stands unless you accept that one.`
        : `To change anything, get in touch with ${firm}.`,
    ],
    links: [isRevised && linkToLater(record, latest)],
  };
};

// A withdrawal's reason, or one that the tiler noted down, is private.
const BANNERS = {
  accepted,
  sent: ({record}) => ({
    title: 'Your quote is ready',
    lines: [`You can accept it until ${formatLongDay(record.validUntil)}.`],
    links: [
      buttonLink(
        record.lines.some(line => line.optional) ? '#extras' : '#answer',
        'Accept or decline',
        'main',
      ),
    ],
  }),
  declined: ({file, record, timeZone}, firm) => ({
    title: 'This quote was declined',
    lines: [
      `Declined on ${decidedOn(decisionOn(file, record), timeZone)}. If you change your mind, get in touch with ${firm}.`,
    ],
  }),
  withdrawn: (linked, firm) => ({
    tone: 'warn',
    title: 'This quote has been withdrawn',
    lines: [`It can no longer be accepted. Ask ${firm} for a new one.`],
  }),
  expired: ({record}, firm) => ({
    tone: 'warn',
    title: 'This quote has expired',
    lines: [
      `It was valid until ${formatLongDay(record.validUntil)}. Ask ${firm} whether the price still stands.`,
    ],
  }),
  billed: () => ({
    title: 'This job has been invoiced',
    lines: ['The quote is here for your records, and needs no answer.'],
  }),
  replaced: ({file, record}) => {
    const successor = successorOf(file, record);
    return {
      tone: 'warn',
      title: 'This quote has been replaced',
      lines: [
        `${successor.number} takes its place, so this one can no longer be accepted.`,
      ],
      links: [linkToLater(record, successor)],
    };
  },
};

export const quoteBanner = (linked, status) => {
  const {record} = linked;
  const {links = [], ...words} = BANNERS[status](
    linked,
    record.frozen.business.name,
  );
  return banner({...words, links: [...links, pdfLink(record)]});
};
