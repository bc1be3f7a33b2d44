import assert from 'node:assert/strict';
import {test} from 'node:test';

import {parseServerAddress} from './credentials.js';

test('a server address is read as people type and paste it', () => {
  const readings = {
    ' Quotes.Example.com ': 'https://quotes.example.com',
    'HTTPS://example.com:8443/tiling/': 'https://example.com:8443/tiling',
    'https://example.com/?screen=Jobs': 'https://example.com',
    'localhost:3000': 'http://localhost:3000',
    'http://192.168.1.20:3000': 'http://192.168.1.20:3000',
  };
  for (const [typed, value] of Object.entries(readings)) {
    assert.deepEqual(parseServerAddress(typed), {value});
  }
});

test('a distant server needs https, and anything else is not an address', () => {
  for (const typed of ['http://example.com', 'http://10.0.0.1.example.com']) {
    assert.match(parseServerAddress(typed).problem, /Use https/);
  }
  for (const typed of ['', 'my server', 'ftp://example.com', 'a@example.com']) {
    assert.match(parseServerAddress(typed).problem, /Enter an address/);
  }
});
