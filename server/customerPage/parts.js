// Pieces that a quote's page and an invoice's share.
import {markup} from '../../core/documents/index.js';
import {withNamesIsolated} from '../../core/utils/index.js';
import {tokenIn} from '../records/links.js';

/** The document's status, above its letterhead. `tone` is good, warn or plain. */
export const banner = ({tone = 'plain', title, lines = [], links = []}) =>
  markup`<section class="standing ${tone}" aria-label="Where this stands"><div><h2 class="is-heading">${title}</h2>${lines
    .filter(Boolean)
    .map(
      line => markup`<p class="is-body">${withNamesIsolated(line)}</p>`,
    )}</div><nav>${links}</nav></section>`;

export const buttonLink = (href, label, kind = 'second') =>
  markup`<a class="button small ${kind}" href="${href}">${label}</a>`;

export const pdfLink = record =>
  buttonLink(`./${tokenIn(record.link)}/pdf`, 'Download PDF');

/** No link if the later document is for a different customer, who must stay private. */
export const linkToLater = (record, later) =>
  later.link &&
  record.frozen.customer.name === later.frozen.customer.name &&
  buttonLink(`./${tokenIn(later.link)}`, `See ${later.number}`, 'main');
