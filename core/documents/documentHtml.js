// The one template: the preview, the PDF and the customer's page all come from here.
import {withNamesIsolated} from '../utils/textDirection.js';
import {headOf} from './head.js';
import {layoutNamed} from './layouts/index.js';
import {markup} from './markup.js';
import {flowBox} from './page/flowing.js';
import {DESK_MARGIN, paperNamed} from './page/paper.js';
import {columnWidthOf, sheetsOf} from './page/sheets.js';
import {styleSheetOf} from './page/styleSheet.js';
import {brandPalette} from './palette.js';
import {cancellationBlocks} from './sections/cancellation.js';
import {
  linkBlocks,
  panelBlocks,
  signingBlocks,
  signOffBlocks,
  termsBlocks,
} from './sections/closing.js';
import {extrasBlocks} from './sections/extras.js';
import {acceptanceBlocks, outcomeBlocks} from './sections/outcome.js';
import {partiesBlocks} from './sections/parties.js';
import {plansBlocks} from './sections/plans.js';
import {priceBlocks} from './sections/price.js';
import {headedProse, proseBlocks, SECTION_SPACE} from './sections/prose.js';

const slotBlocks = slot => (slot ? [{slot, space: SECTION_SPACE}] : []);

const answerBlocks = (printable, setting, slots) => {
  if (printable.outcome) {
    return acceptanceBlocks(printable, setting);
  }
  return setting.paper && printable.document.type === 'quote'
    ? signingBlocks(printable, setting)
    : slotBlocks(slots.decision);
};

const blocksOf = (printable, setting, slots) => {
  const {document} = printable;
  const {layout} = setting;
  return [
    slots.top ? [] : outcomeBlocks(printable),
    proseBlocks('small', setting.head.overflow, 0),
    partiesBlocks(printable, setting),
    headedProse(layout, 'Scope of work', document.scope),
    priceBlocks(printable, setting),
    slotBlocks(slots.afterTotals),
    panelBlocks(printable, setting),
    slots.extras ? slotBlocks(slots.extras) : extrasBlocks(printable, setting),
    headedProse(layout, 'Not included', document.exclusions),
    plansBlocks(printable, setting),
    termsBlocks(printable, setting),
    answerBlocks(printable, setting, slots),
    linkBlocks(printable, setting),
    signOffBlocks(printable),
    cancellationBlocks(printable, setting),
  ].flat();
};

const flowingBody = (blocks, {head, layout}, slots) =>
  markup`${slots.top}<header>${flowBox(layout.opening(head))}</header><main>${blocks.map(
    ({box, slot, space = 0}) =>
      markup`<div style="margin-top:${Math.round(space * 1.4)}px">${slot ?? flowBox(box)}</div>`,
  )}</main><footer class="is-small" style="color:var(--muted)">${withNamesIsolated(`${head.smallPrint}\n${head.registration}`.trim())}</footer>`;

/**
 * A whole HTML page for a printable, with its fonts inside it and no script.
 *
 * logo    a PNG, JPEG or WebP data URI
 * medium  'print' for pages of the business's paper, or 'screen' for a phone
 * slots   for the screen, `markup` to place: {head, top, afterTotals, extras, decision}
 */
export const documentHtml = (
  printable,
  {logo, medium = 'print', slots = {}} = {},
) => {
  const {business} = printable.document;
  const layout = layoutNamed(business.layout);
  const paper = medium === 'print' ? paperNamed(business.paper) : null;
  const head = headOf(printable, logo);
  const setting = {
    head,
    layout,
    paper,
    width: paper && columnWidthOf(layout, paper),
  };
  const blocks = blocksOf(printable, setting, paper ? {} : slots);
  const styleSheet = styleSheetOf({
    palette: brandPalette(business.brandColour),
    faces: layout.faces,
    paper,
  });
  const viewport = paper
    ? `width=${paper.width + 2 * DESK_MARGIN}`
    : 'width=device-width,initial-scale=1';

  return String(
    markup`<!doctype html><html lang="en-GB"><head><meta charset="utf-8"><meta name="viewport" content="${viewport}"><meta name="format-detection" content="telephone=no,date=no,address=no"><title>${head.reference} ${head.name}</title><style>${styleSheet}</style>${slots.head}</head><body>${
      paper ? sheetsOf(blocks, setting) : flowingBody(blocks, setting, slots)
    }</body></html>`,
  );
};
