import assert from 'node:assert/strict';
import {test} from 'node:test';
import {jobTypeAfterRetitling} from './jobTypes.js';

test('a type follows the title that it came from, and never quotes it', () => {
  const typeAfter = title =>
    jobTypeAfterRetitling({title: 'Bathroom', jobType: 'Bathroom'}, title);
  assert.equal(typeAfter('Kitchen floor'), 'Kitchen floor');
  assert.equal(typeAfter('Mrs Example’s bathroom, top floor'), 'Bathroom');
  assert.equal(typeAfter('New en-suite'), 'En suite');
  assert.equal(typeAfter('Porch for Mrs Patios'), '');
});

test('a type that the tiler typed, or cleared, stays', () => {
  for (const jobType of ['Wet room', 'Patio', '']) {
    assert.equal(
      jobTypeAfterRetitling({title: 'Bathroom', jobType}, 'Hallway'),
      jobType,
    );
  }
});
