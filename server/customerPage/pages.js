// The customer's page is the document's own template, with forms in its slots.
import {documentHtml, markup} from '../../core/documents/index.js';
import {invoiceBanner} from './invoiceBanner.js';
import {PAGE_STYLES} from './pageStyles.js';
import {quoteBanner} from './quoteBanner.js';
import {chosenExtras, quoteForms} from './quoteForms.js';
import {totalStep} from './totalStep.js';

const slotsOf = (linked, posted) => {
  if (linked.type !== 'quote') {
    return {top: invoiceBanner(linked)};
  }
  const {outcome} = linked.printable;
  return {
    top: quoteBanner(linked),
    ...(outcome?.agreed && {extras: chosenExtras(linked)}),
    ...(!outcome && quoteForms(linked, posted)),
  };
};

const NOT_INDEXED = markup`<meta name="robots" content="noindex,nofollow"><link rel="icon" href="data:,">`;

/** `posted` is `{answer, problem}` when a form comes back to be put right, or has a total still to show. */
export const customerPage = (linked, logo, posted = {}) => {
  const {
    printable,
    slots: {css, ...slots},
  } = posted.isTotalUnseen
    ? totalStep(linked, posted.answer)
    : {printable: linked.printable, slots: slotsOf(linked, posted)};
  return documentHtml(printable, {
    logo,
    medium: 'screen',
    slots: {
      ...slots,
      head: markup`${NOT_INDEXED}<style>${PAGE_STYLES}${css}</style>`,
    },
  });
};

/** An unbranded page, for errors where there is no document to show. */
export const plainPage = (title, message) =>
  String(
    markup`<!doctype html><html lang="en-GB"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">${NOT_INDEXED}<title>${title}</title><main style="max-width:28rem;margin:20vh auto;padding:0 24px;font:1.05rem/1.5 system-ui,sans-serif"><h1 style="font-size:1.5rem">${title}</h1><p>${message}</p></main></html>`,
  );
