import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';

const AXE = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);

/** axe's serious and critical findings on a page, each as one line. `rules` names the only ones to run. */
export const seriousFindings = async (page, rules) => {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(AXE);
  }
  const violations = await page.evaluate(async runOnly => {
    const options = {
      runOnly,
      iframes: false,
      resultTypes: ['violations'],
      selectors: false,
    };
    return (await window.axe.run(options)).violations;
  }, rules);
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id}: ${html.slice(0, 200)}`),
    );
};
