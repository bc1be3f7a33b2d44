// The one HTML template for the preview, the PDF and the customer's page.
export {documentHtml} from './documentHtml.js';
export {documentFileName, fileNameOf} from './fileName.js';
export {referenceOf} from './head.js';
export {layoutNamed, LAYOUTS as DOCUMENT_LAYOUTS} from './layouts/index.js';
export {markup, ownMarkup} from './markup.js';
export {PAPERS} from './page/paper.js';
export {brandPalette, parseColour, WHITE as PAPER_COLOUR} from './palette.js';
export {printableFor, PRINTED_TYPES} from './printables.js';
export {specimenQuote} from './specimen.js';
export {BRAND_COLOURS, SUGGESTED_WORDING} from './suggestions.js';
