import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import fc from 'fast-check';

import {formatLength} from './formatLength.js';
import {parseLength} from './parseLength.js';
import {metres, SEEDED} from './testing/shapes.js';

// prettier-ignore
const READ_AS = [
  [2.4, ['2.4', '2,4', ' 2.40 m ', '2400mm', '2400 MM', '240 cm', '2,400mm', '2 400 mm', '2,400', '2.4 metres', '2m 40cm', '2.4m.', '２.４', 2.4]],
  [2, ['2.', '2,', '+2']],
  [0.85, ['.85', ',85']],
  [2.3876, [`7'10"`, '7ft 10in', '7’10”', '7′ 10″', `7' 10''`, '7 feet 10 inches', '7ft10', '94"']],
  [0.2667, ['10½"', '10 1/2 in', '10-1/2"', '10-½"', '11"-1/2"']],
  [1.6129, [`5' 3-1/2"`, `5'3-1/2`, '5ft 3–1/2in', `5' 3 1/2"`]],
  [2.05, ['1.2+0.85', '1,2 + 0,85', '1.2+850mm', '1200+850mm', '2.2-0.15', '2.2−150mm']],
];

const offersFor = (...given) =>
  parseLength(...given).offers.map(offer => offer.label);

describe('parseLength', () => {
  for (const [value, texts] of READ_AS) {
    it(`reads ${value} m however it is typed`, () =>
      texts.forEach(text =>
        assert.deepEqual(parseLength(text), {value}, text),
      ));
  }

  it('reads bare figures in millimetres when that is the setting', () => {
    for (const text of ['2400', '2,400', '2.4m', '1200+1200']) {
      assert.deepEqual(parseLength(text, 'mm'), {value: 2.4}, text);
    }
  });

  it('offers, and does not guess, what could mean two things', () => {
    assert.deepEqual(parseLength('2400'), {
      problem: 'Did you mean 2400 mm?',
      offers: [{label: '2400 mm', value: 2.4, unit: 'mm'}],
    });
    assert.deepEqual(offersFor('240'), ['240 mm', '240 cm']);
    assert.deepEqual(offersFor('2.4', 'mm'), ['2.40 m']);
    assert.deepEqual(offersFor('1.2', 'mm', {min: 0}), ['1.20 m']);
    assert.deepEqual(offersFor('30+40cm'), ['30.40 m', '0.70 m']);
    assert.deepEqual(offersFor(`7'-10"`), ['1.88 m', '2.388 m']);
  });

  it('says what a length looks like, or how long it may be', () => {
    for (const text of [
      '',
      'two',
      '2.4.1',
      '1e3',
      '2x3',
      '2+',
      'mm',
      '2in 3ft',
      '1'.repeat(99),
      null,
      {},
    ]) {
      assert.match(parseLength(text).problem, /^Type a length/, String(text));
    }
    for (const text of ['0', '-2', '5mm', '51m', '1-1']) {
      assert.match(
        parseLength(text).problem,
        /between 0.01 m and 50.00 m/,
        text,
      );
    }
  });

  it('reads back whatever it shows', () =>
    fc.assert(
      fc.property(metres(0.01, 50), fc.constantFrom('m', 'mm'), (value, unit) =>
        assert.deepEqual(parseLength(formatLength(value, unit), unit), {value}),
      ),
      SEEDED,
    ));

  it('answers any run of keys with a length in range or a message', () => {
    const keys = fc.array(
      fc.constantFrom(...'0129.,+−', 'mm', 'cm', 'm', 'ft ', 'in'),
    );
    fc.assert(
      fc.property(keys, typed => {
        const {value, problem} = parseLength(typed.join(''));
        return problem
          ? !problem.includes('NaN')
          : value >= 0.01 && value <= 50;
      }),
      {...SEEDED, numRuns: 2000},
    );
  });
});
