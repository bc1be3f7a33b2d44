// Who the sample business is. Every name, number and address here is made up.
import {starterListEdits} from '../../../core/pricing/index.js';

const SAMPLE_BUSINESS = {
  name: 'Fern Tiling',
  legalName: 'Fern Tiling (sample business)',
  address: '4 Kiln Yard\nSampleton\nZZ1 2AB',
  contactLines: ['07700 900100', 'hello@example.com'],
  vatNumber: 'GB 000 0000 00',
  vatRate: 20,
  bankDetails: 'Fern Tiling\nSort code 00-00-00\nAccount 00000000',
  reviewLink: 'https://example.com/review',
  intro:
    'Thank you for showing us round. Here is our price, from the measurements that we took on the day.',
  terms:
    'The price assumes sound, dry surfaces. We will agree any extra work with you before we do it. Our workmanship is guaranteed for two years.',
  signOff: 'We look forward to working with you.',
};

/** The edits that set it up, with the starter list of materials and rates. */
export const sampleSetUp = (businessId, newId) => [
  {type: 'business', recordId: businessId, fields: SAMPLE_BUSINESS},
  ...starterListEdits(newId),
];
