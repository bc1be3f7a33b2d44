// Who the document is for, where the work is, and what the job is called.
import {headerFieldGrid, headerFieldList, labelled} from '../layouts/parts.js';
import {row, text} from '../page/boxes.js';
import {tidyLines} from '../type/measure.js';
import {proseBlocks, SECTION_SPACE} from './prose.js';

// Past this many characters, narrow columns could outgrow a page.
const MOST_SIDE_BY_SIDE = 400;

export const partiesBlocks = (
  {document, facts: headerFields},
  {head, layout, paper},
) => {
  const {customer, job} = document;
  const address = tidyLines(customer.address, 6);
  const site = tidyLines(job.siteAddress, 6);
  const hasHeaderFields = !layout.showsHeaderFields && headerFields.length > 0;
  const cells = [
    labelled(document.type === 'quote' ? 'Prepared for' : 'To', [
      text('strong', tidyLines(customer.name, 1)),
      text('body', address),
    ]),
    site && site !== address && labelled('Site', [text('body', site)]),
    paper && hasHeaderFields && headerFieldList(headerFields),
  ].filter(Boolean);
  const isLong = (customer.name + address + site).length > MOST_SIDE_BY_SIDE;
  const boxes = isLong ? cells : [row(cells, {gap: 20, wrapAt: 150})];
  return [
    ...boxes.map(box => ({box, space: isLong || head.overflow ? 12 : 0})),
    ...(!paper && hasHeaderFields
      ? [{box: headerFieldGrid(headerFields), space: 10}]
      : []),
    {
      box: text(layout.subject, tidyLines(job.title, 1), {tag: 'h2'}),
      space: SECTION_SPACE,
      keep: true,
    },
    ...proseBlocks('body', document.intro, 6),
  ];
};
