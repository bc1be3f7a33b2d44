// How a document ends: how to pay, the place to sign, the link and the sign-off.
import {encode} from 'uqr';

import {acceptanceInWords} from '../../quotes/acceptance.js';
import {markup} from '../markup.js';
import {blank, figure, row, stack, text} from '../page/boxes.js';
import {tidyLines} from '../type/measure.js';
import {headedProse, headingBlock, panelOf, SECTION_SPACE} from './prose.js';

const QR_SIZE = 104;
const SHORT_TERMS = 700;

const qrCodeOf = link => {
  // Trying all eight masks costs more than the rest of the document, and a
  // link's random token is already well mixed.
  const {data, size} = encode(link, {ecc: 'L', border: 4, maskPattern: 2});
  const runs = data.flatMap((modules, y) =>
    [...modules.map(Number).join('').matchAll(/1+/g)].map(
      ({0: run, index}) => `M${index} ${y}h${run.length}v1h-${run.length}z`,
    ),
  );
  return figure(
    markup`<a href="${link}"><svg width="${QR_SIZE}" height="${QR_SIZE}" viewBox="0 0 ${size} ${size}" role="img" aria-label="QR code for the link"><rect width="${size}" height="${size}" fill="#fff"/><path d="${runs.join('')}"/></svg></a>`,
    QR_SIZE,
    {width: QR_SIZE},
  );
};

/** Ruled lines to write on, each named underneath. */
export const writingLines = labels =>
  row(
    labels.map(label =>
      stack([
        blank(34, {under: [1, 'muted']}),
        text('small', label, {ink: 'muted', pad: [3, 0, 0, 0]}),
      ]),
    ),
    {gap: 18, wrapAt: 130},
  );

const printedLinkOf = ({link, linkIsPublic}, {paper}) =>
  paper && linkIsPublic && /^https?:\/\//.test(link) ? link : null;

const linkWords = link =>
  stack([
    text('small', 'To see this online, scan the code or open:', {ink: 'muted'}),
    text('small', link, {ink: 'accent', link}),
  ]);

const withQrCode = (boxes, link) =>
  link
    ? [
        row([stack([...boxes, linkWords(link)], {gap: 6}), qrCodeOf(link)], {
          gap: 16,
          alignItems: 'center',
        }),
      ]
    : boxes;

/** The link in a panel of its own, for a document that has no other to put it in. */
export const linkBlocks = (printable, setting) => {
  const link = printedLinkOf(printable, setting);
  if (!link || printable.panels?.length) {
    return [];
  }
  const title =
    printable.document.type === 'quote' &&
    !printable.outcome &&
    text('strong', 'Or accept online');
  return [
    {
      box: panelOf(setting.layout, withQrCode([title], link)),
      space: 16,
      clings: true,
    },
  ];
};

/** Keeps the terms, or at least their last paragraph, on the same page as the signature. */
export const termsBlocks = ({document: {terms = ''}}, {layout}) =>
  headedProse(layout, 'Terms', terms, 'small').map((block, at, all) => ({
    ...block,
    keep: block.keep || terms.length <= SHORT_TERMS || at === all.length - 1,
  }));

export const signingBlocks = ({document}, {layout}) => {
  const extras = document.lines.some(line => line.optional)
    ? [{box: writingLines(['Optional extras I would like']), keep: true}]
    : [];
  return [
    // A signature is never alone on a page, with nothing above it to agree to.
    {...headingBlock(layout, 'To go ahead'), clings: true},
    {
      box: text('body', tidyLines(acceptanceInWords(document), 1)),
      space: 6,
      keep: true,
    },
    ...extras,
    {box: writingLines(['Signature', 'Name', 'Date']), space: 4},
  ];
};

const panelContentOf = ({title, text: words, facts: headerFields = []}) => [
  text('heading', title, {ink: 'accent', tag: 'h2'}),
  row(
    [
      text('body', tidyLines(words, 12)),
      headerFields.length > 0 &&
        stack(
          headerFields.map(({label, value}) =>
            stack([
              text('label', label, {ink: 'muted'}),
              text('strong', tidyLines(value, 1)),
            ]),
          ),
          {gap: 6},
        ),
    ],
    {gap: 20, wrapAt: 200},
  ),
];

/** A printable's `panels`, such as how to pay. The last one also holds the link. */
export const panelBlocks = (printable, setting) =>
  (printable.panels ?? []).map((panel, at, all) => {
    const link = at === all.length - 1 && printedLinkOf(printable, setting);
    return {
      box: {
        ...panelOf(setting.layout, withQrCode(panelContentOf(panel), link)),
        anchor: panel.anchor,
      },
      space: SECTION_SPACE,
      // Keeps the payment details on the same page as the total.
      clings: true,
    };
  });

/** Under a panel it takes one line, so as not to drag how to pay on to another page. */
export const signOffBlocks = ({document, panels = []}) => {
  const lines = tidyLines(document.business.signOff, 6);
  const [words, space] =
    panels.length > 0
      ? [lines.replace(/\n/g, ' '), 10]
      : [lines, SECTION_SPACE];
  return words ? [{box: text('body', words), space, clings: true}] : [];
};
