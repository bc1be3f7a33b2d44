// Who the document is for, where the work is, and what the job is called.
import {factGrid, factList, labelled} from '../layouts/parts.js';
import {row, text} from '../page/boxes.js';
import {tidyLines} from '../type/measure.js';
import {proseBlocks, SECTION_SPACE} from './prose.js';

export const partiesBlocks = ({document, facts}, {head, layout, paper}) => {
  const {customer, job} = document;
  const address = tidyLines(customer.address, 6);
  const site = tidyLines(job.siteAddress, 6);
  const hasFacts = !layout.showsFacts && facts.length > 0;
  const parties = row(
    [
      labelled(document.type === 'quote' ? 'Prepared for' : 'To', [
        text('strong', tidyLines(customer.name, 1)),
        text('body', address),
      ]),
      site && site !== address && labelled('Site', [text('body', site)]),
      paper && hasFacts && factList(facts),
    ],
    {gap: 20, wrapAt: 150},
  );
  return [
    {box: parties, space: head.overflow ? SECTION_SPACE : 0},
    ...(!paper && hasFacts ? [{box: factGrid(facts), space: 10}] : []),
    {
      box: text(layout.subject, tidyLines(job.title, 1), {tag: 'h2'}),
      space: SECTION_SPACE,
      keep: true,
    },
    ...proseBlocks('body', document.intro, 6),
  ];
};
