// Who the sample business is. Every name, number and address here is made up.
export const SAMPLE_BUSINESS = {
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

const customer = (name, count, street) => ({
  name,
  phone: `0770090020${count}`,
  email: `customer${count}@example.com`,
  address: `${street}\nSampleton\nZZ${count} 3CD`,
});

export const SAMPLE_CUSTOMERS = {
  bathroom: customer('Alex Example', 1, '12 Orchard Lane'),
  kitchen: customer('Sam Sample', 2, '3 Mill Row'),
  splashback: customer('Robin Specimen', 3, '27 Station Road'),
  hall: customer('Jo Placeholder', 4, '8 Church Walk'),
};
