// The document's CSS. Nothing in it comes from a user but the palette, whose
// colours are always six hex digits.
import {ownMarkup} from '../markup.js';
import {FACES} from '../type/faces.generated.js';
import {TYPE} from '../type/styles.js';
import {DESK_MARGIN} from './paper.js';

const FONTS = {
  regular: {family: 'Document Sans', weight: 400, fallback: 'sans-serif'},
  strong: {family: 'Document Sans', weight: 600, fallback: 'sans-serif'},
  serif: {family: 'Document Serif', weight: 500, fallback: 'serif'},
};

const fontFace = face =>
  `@font-face{font-family:"${FONTS[face].family}";font-weight:${FONTS[face].weight};` +
  `src:url(data:font/woff2;base64,${FACES[face].woff2}) format("woff2")}`;

const typeRules = (sizeOf, wrapping) =>
  Object.entries(TYPE)
    .map(([name, style]) => {
      const {family, weight, fallback} = FONTS[style.face];
      return `.is-${name}{font:${weight} ${sizeOf(style)} "${family}",${fallback};letter-spacing:${style.tracking}em;${wrapping}}`;
    })
    .join('');

const SHARED = `
*{box-sizing:border-box;margin:0}
html{-webkit-text-size-adjust:100%;text-size-adjust:100%;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{color:var(--ink);font-family:"Document Sans",sans-serif;text-rendering:geometricPrecision}
a{color:inherit}
.is-stack,.is-row{display:flex}
.is-stack{flex-direction:column}
.is-figure>svg{display:block}
.is-figure{line-height:0}
.figures{font-variant-numeric:tabular-nums}`;

// On a screen the pages lie on a desk, scaled to its width. The tangent turns a
// ratio of lengths into the plain number that scale() needs.
const paged = ({size, width, height}) => `
${typeRules(style => `${style.size}px/${style.leading}px`, 'white-space:pre')}
.page{position:relative;display:flex;flex-direction:column;width:${width}px;height:${height}px;overflow:hidden;background:var(--paper)}
.page *{flex:none}
.page aside{position:absolute}
@page{size:${size};margin:0}
@media print{.page+.page{break-before:page}}
@property --desk{syntax:"<length>";inherits:true;initial-value:0px}
@media screen{
html{background:#DFE3E8;overflow-x:hidden}
body{--desk:min(100vw,${width + 2 * DESK_MARGIN}px);--fit:tan(atan2(var(--desk),${width + 2 * DESK_MARGIN}px));max-width:${width + 2 * DESK_MARGIN}px;margin:0 auto;padding:calc(var(--fit)*${DESK_MARGIN}px);overflow:hidden}
.page{transform:scale(var(--fit));transform-origin:0 0;margin-bottom:calc(var(--fit)*${height + DESK_MARGIN}px - ${height}px);box-shadow:0 2px 10px #0002}
}`;

const FLOWING = `
${typeRules(({size, leading, phone}) => `${phone / 16}rem/${(leading / size).toFixed(2)}`, 'white-space:pre-line')}
html{background:var(--tint)}
body{max-width:680px;min-height:100vh;margin:0 auto;background:var(--paper);line-height:1.5;overflow-wrap:anywhere}
main,footer{padding:0 20px 28px}
.is-row>*{min-width:0}
.is-figure>svg,.is-figure>img{max-width:100%}
.is-figure>.plan{width:100%;height:auto}`;

/** With no `paper`, the sheet for a screen. */
export const styleSheetOf = ({palette, faces, paper}) => {
  const colours = Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(';');
  return ownMarkup(
    `${faces.map(fontFace).join('')}:root{${colours}}${SHARED}${
      paper ? paged(paper) : FLOWING
    }`,
  );
};
