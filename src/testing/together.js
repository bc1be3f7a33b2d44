// Every test file in one module registry, so that React Native and the app are loaded once. `npm test` runs this.
import {readdirSync} from 'node:fs';
import {join} from 'node:path';

const SOURCE = join(__dirname, '..');

const files = readdirSync(SOURCE, {recursive: true})
  .filter(name => name.endsWith('.test.js'))
  .sort();

describe.each(files)('%s', file => {
  require(join(SOURCE, file));
});
