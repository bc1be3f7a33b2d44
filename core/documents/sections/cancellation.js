// The 14-day notice and form that go with work agreed in a UK customer's home.
import {EARLY_START_REQUEST} from '../../quotes/earlyStart.js';
import {text} from '../page/boxes.js';
import {tidyLines} from '../type/measure.js';
import {writingLines} from './closing.js';
import {headingBlock, panelOf, proseBlocks} from './prose.js';

const noticeFrom = name => `
You have the right to cancel this contract within 14 days without giving any reason. The 14 days start on the day after you accept this quote. Where we also supply goods, such as tiles, they run until 14 days after the last of those reach you.

To cancel, tell ${name} clearly before the time is up, using the contact details below. You may use the form, but any clear message will do, and it counts from when you send it.

We will then return what you have paid within 14 days, by the way that you paid it and with no fee.

We will not start work during the 14 days unless you ask us to in writing. If you ask, and then cancel, you pay for the share of the work already done. Once work that you asked us to start is finished, you can no longer cancel it.`;

const earlyStartOf = layout =>
  panelOf(layout, [
    text('strong', 'If you want us to start sooner'),
    text('body', EARLY_START_REQUEST),
    writingLines(['Signature', 'Date']),
  ]);

// The wording is that of the Consumer Contracts Regulations 2013, Schedule 3, part B.
const formOf = (printable, head) => {
  const {business, job} = printable.document;
  const trader = [
    business.legalName !== business.name && business.legalName
      ? `${business.legalName}, trading as ${head.name}`
      : head.name,
    business.address,
    ...business.contactLines,
  ];
  return [
    text('body', `To ${tidyLines(trader.join('\n'), 1)}:`),
    text(
      'body',
      'I/We [*] hereby give notice that I/We [*] cancel my/our [*] contract of sale of the following goods [*]/for the supply of the following service [*],',
    ),
    text('strong', `${head.reference}: ${tidyLines(job.title, 1)}`),
    writingLines(['Ordered on [*]/received on [*]', 'Name of consumer(s)']),
    writingLines(['Address of consumer(s)']),
    writingLines([
      'Signature of consumer(s) (only if this form is notified on paper)',
      'Date',
    ]),
    text('small', '[*] Delete as appropriate.', {ink: 'muted'}),
  ];
};

export const cancellationBlocks = (printable, {head, layout, paper}) => {
  const {document, outcome} = printable;
  const isDead = outcome && !outcome.agreed && outcome.status !== 'billed';
  if (!document.cancellationNotice || isDead) {
    return [];
  }
  const offersEarlyStart = paper && !outcome?.agreed?.asksEarlyStart;
  const blocks = [
    headingBlock(layout, 'Your right to cancel'),
    ...proseBlocks('body', noticeFrom(head.name), 6),
    ...(offersEarlyStart ? [{box: earlyStartOf(layout), space: 18}] : []),
    headingBlock(layout, 'Cancellation form'),
    {
      box: text('body', 'Fill this in only if you want to cancel.', {
        ink: 'muted',
      }),
      space: 4,
    },
    ...formOf(printable, head).map(box => ({box, space: 8})),
  ];
  // It stays in one piece, so that it can be posted without the quote, unless the
  // trader's details are so long that they must run on.
  return blocks.map(block => ({
    ...block,
    splits: Boolean(head.overflow) && block.box.kind === 'text',
    keep: block.keep || !head.overflow,
  }));
};
