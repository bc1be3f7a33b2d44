// Quotes with every field that cannot run on to another page at its limit, filled in different awkward ways.
import {linesFrom} from './bathroom.js';

const filledWith = filler => {
  const fill = length =>
    filler.repeat(length).slice(0, length - (length % filler.length));
  return {
    business: {
      name: fill(200),
      legalName: `x${fill(190)}`,
      companyNumber: '00000000',
      address: fill(500),
      contactLines: Array(12).fill(fill(200)),
      vatNumber: fill(40),
      currency: 'CHF',
      paper: 'Letter',
      intro: fill(200),
      terms: fill(1000),
      signOff: fill(500),
    },
    customer: {name: fill(200), address: fill(500)},
    job: {title: fill(200), siteAddress: `x${fill(490)}`},
    area: {name: fill(200)},
    quote: {
      scope: fill(200),
      cancellationNotice: true,
      lines: linesFrom([
        [fill(2000), 79.123456, fill(30), 9999999.9999, {room: fill(200)}],
        ['Credit', -1, 'each', 25],
        [fill(2000), 1, 'each', 5, {optional: true, replaces: ['line-0']}],
      ]),
    },
  };
};

export const EXTREMES = {
  words: filledWith('Wall and floor tiling, '),
  'one wide word': filledWith('W'),
  'line breaks': filledWith('a\n'),
  'other scripts': filledWith('Плитка 瓷砖 بلاط '),
};
