import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';

import {documentFileName} from './fileName.js';
import {sentBathroom} from './testing/bathroom.js';

test('a file name is tidy, and never a path', () => {
  const printable = sentBathroom();
  assert.equal(documentFileName(printable), 'Quote Q-0001 Fern Tiling.pdf');
  fc.assert(
    fc.property(
      fc.string({unit: 'binary', maxLength: 200}),
      fc.string(),
      (one, other) => {
        const name = documentFileName({
          ...printable,
          document: {business: {name: `${other}\ud83d${one}`}},
        });
        assert.match(name, /^Quote Q-0001[^\\/:*?"<>|\r\n]*\.pdf$/);
        assert.ok(Buffer.byteLength(name) <= 255);
        assert.equal(decodeURIComponent(encodeURIComponent(name)), name);
      },
    ),
    {seed: 5},
  );
});
