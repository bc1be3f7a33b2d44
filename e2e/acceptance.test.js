import {inChromium} from './acceptance/browser.js';
import {checks} from './acceptance/index.js';
import {journey} from './support/index.js';

for (const {title, run} of checks) {
  journey(title, harness => run(inChromium(harness)));
}
