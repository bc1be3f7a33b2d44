// The 14-day notice and form that go with work agreed in a UK customer's home.
import {EARLY_START_REQUEST} from '../../workflow/quotes/earlyStart.js';
import {inOneLine, labelled} from '../layouts/parts.js';
import {text} from '../page/boxes.js';
import {writingLines} from './closing.js';
import {headingBlock, panelOf, proseBlocks} from './prose.js';

const noticeFrom = name => `
If you accept this quote, you can still change your mind within 14 days, and you need not say why. The 14 days start on the day after you accept. Where we also supply goods, such as tiles, they run until 14 days after the last of those reach you.

To cancel, tell ${name} clearly before the time is up, using the contact details below. You may use the form, but any clear message will do, and it counts from when you send it.

We will then return what you have paid within 14 days, by the way that you paid it and with no fee.

We will not start work during the 14 days unless you ask us to in writing. If you ask, and then cancel, you pay for the share of the work already done. Once work that you asked us to start is finished, you can no longer cancel it.`;

const earlyStartOf = layout =>
  panelOf(layout, [
    text('strong', 'If you want us to start sooner'),
    text('body', EARLY_START_REQUEST),
    writingLines(['Signature', 'Date']),
  ]);

export const cancellationBlocks = ({document}, {head, layout, paper}) => {
  if (!document.cancellationNotice) {
    return [];
  }
  const trader = [head.name, head.address, head.contact].filter(Boolean);
  const form = [
    labelled('Send to', [
      text('body', inOneLine(trader.join('\n'))),
      head.overflow && text('body', 'at the address on the first page'),
    ]),
    text(
      'body',
      `I am cancelling my contract for the work in ${head.reference}.`,
    ),
    writingLines(['Name', 'Date I accepted']),
    writingLines(['Address']),
    writingLines(['Signature, if sent on paper', 'Today’s date']),
  ];
  const blocks = [
    headingBlock(layout, 'Your right to cancel'),
    ...proseBlocks('body', noticeFrom(head.name), 6),
    ...(paper ? [{box: earlyStartOf(layout), space: 18}] : []),
    headingBlock(layout, 'Cancellation form'),
    {
      box: text('body', 'Fill this in only if you want to cancel.', {
        ink: 'muted',
      }),
      space: 4,
    },
    ...form.map(box => ({box, space: 8})),
  ];
  // It stays in one piece, so that it can be posted without the quote.
  return blocks.map(block => ({...block, splits: false, keep: true}));
};
