// A quote that no longer invites an answer says so first, and an accepted one ends with its acceptance.
import {acceptanceInWords} from '../../quotes/acceptance.js';
import {SIGNATURE_BOX} from '../../records/types/decision.js';
import {labelled} from '../layouts/parts.js';
import {markup} from '../markup.js';
import {figure, row, stack, text} from '../page/boxes.js';
import {tidyLines} from '../type/measure.js';
import {headingBlock} from './prose.js';

const SIGNATURE_HEIGHT = 90;
// The extras are all listed further down.
const MOST_IN_A_LINE = 400;

export const outcomeBlocks = ({outcome}) => {
  if (!outcome) {
    return [];
  }
  const [ink, fill] = outcome.agreed
    ? ['good', 'goodTint']
    : ['warning', 'warningTint'];
  const lines = outcome.lines.filter(
    (line, at) => at === 0 || line.length <= MOST_IN_A_LINE,
  );
  const box = stack(
    [
      text('heading', outcome.title, {ink, tag: 'h2'}),
      ...lines.map(line => text('body', tidyLines(line, 1))),
    ],
    {gap: 2, fill, radius: 6, pad: [10, 14, 10, 14]},
  );
  return [{box: stack([box], {pad: [0, 0, 16, 0]}), space: 0}];
};

const signatureOf = path => {
  const {width, height} = SIGNATURE_BOX;
  return figure(
    markup`<svg width="${(SIGNATURE_HEIGHT * width) / height}" height="${SIGNATURE_HEIGHT}" viewBox="0 0 ${width} ${height}" role="img" aria-label="Signature"><path d="${path}" fill="none" stroke-width="5" stroke-linecap="round" stroke-linejoin="round" style="stroke:var(--ink)"/></svg>`,
    SIGNATURE_HEIGHT,
  );
};

/** In place of the lines to sign on, where the customer gave their own name. */
export const acceptanceBlocks = ({document, outcome: {agreed}}, {layout}) => {
  if (!agreed?.name && !agreed?.signature) {
    return [];
  }
  const cells = [
    labelled('Signature', [
      agreed.signature
        ? signatureOf(agreed.signature)
        : text('body', 'Name typed online'),
    ]),
    labelled('Name', [text('body', tidyLines(agreed.name, 1))]),
    labelled('Date', [text('body', agreed.day)]),
  ];
  return [
    {...headingBlock(layout, 'Your acceptance'), clings: true},
    {
      box: text('body', tidyLines(acceptanceInWords(document), 1)),
      space: 6,
      keep: true,
    },
    {box: row(cells, {gap: 18, wrapAt: 130}), space: 10},
  ];
};
