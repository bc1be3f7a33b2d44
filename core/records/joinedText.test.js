import assert from 'node:assert/strict';
import {test} from 'node:test';

import {joinedText} from './joinedText.js';

// Each is theirs, mine and the two joined, with a bar for a line break.
const CASES = {
  'two last lines stay last': ['Tile|Lift', 'Tile|Seal', 'Tile|Lift|Seal'],
  'a first line stays first': ['Lift|Tile', 'Tile|Seal', 'Lift|Tile|Seal'],
  'middle lines stay in the middle': [
    'Lift|Prime|Level|Tile',
    'Lift|Tile|Seal',
    'Lift|Prime|Level|Tile|Seal',
  ],
  'a line is not lost in one that starts with it': [
    'Plumbing',
    'Plumbing of the bath is included',
    'Plumbing|Plumbing of the bath is included',
  ],
  'a line is not lost in one that ends with it': [
    '2 boxes left in garage',
    '12 boxes left in garage',
    '2 boxes left in garage|12 boxes left in garage',
  ],
  'a repeated line is matched in its turn': [
    'Hall|Tile|Loo|Tile|Seal',
    'Hall|Tile|Loo|Tile',
    'Hall|Tile|Loo|Tile|Seal',
  ],
  'paragraphs stay apart': ['Tile||Lift', 'Tile||Seal', 'Tile||Lift||Seal'],
  'an empty text adds nothing': ['', 'Tile', 'Tile'],
};

for (const [name, texts] of Object.entries(CASES)) {
  test(`in joined text, ${name}`, () => {
    const [theirs, mine, both] = texts.map(text => text.replaceAll('|', '\n'));
    assert.equal(joinedText(theirs, mine), both);
  });
}
