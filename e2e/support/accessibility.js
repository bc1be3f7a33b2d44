import axe from 'axe-core';

/** axe's serious and critical findings on a page, each as one line. */
export const seriousFindings = async page => {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() =>
    window.axe.run({iframes: false}),
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id}: ${html.slice(0, 200)}`),
    );
};
