// Checks that any screen must pass, whatever it shows.
import assert from 'node:assert/strict';
import {seriousFindings} from '../support/index.js';
import {DEFAULT_FONT_SIZE} from '../support/phone.js';

const SMALL_PHONE = {width: 320, height: 568};
const LEAST_TARGET = 48;
// Dark changes only colours, so every other rule would repeat what it finds in light.
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

// Runs in the page.
const layoutFaults = leastTarget => {
  const layer = [...document.querySelectorAll('[aria-modal="true"]')].at(-1);
  const all = selector =>
    [...(layer ?? document).querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const nameOf = element =>
    (element.ariaLabel || element.textContent).slice(0, 60);
  const scrollsSideways = element =>
    element !== document.body &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsSideways(element.parentElement));
  const isOffScreen = element => {
    const {left, right} = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
  };
  const isSmall = element => {
    const {width, height} = element.getBoundingClientRect();
    return Math.min(width, height) < leastTarget - 0.5;
  };
  const controls = all(
    'button, [role=button], [role=tab], [role=radio], [role=switch]',
  );
  return [
    ...[...controls, ...all('[dir=auto], input, textarea')]
      .filter(isOffScreen)
      .map(element => `off the screen: ${nameOf(element)}`),
    ...controls
      .filter(isSmall)
      .map(element => `too small to tap: ${nameOf(element)}`),
    ...(document.documentElement.scrollWidth > innerWidth
      ? ['the page scrolls sideways']
      : []),
  ];
};

const waitUntilStill = page =>
  page.evaluate(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );

/** What axe finds in light and in dark, and what is cut off or too small at 320 wide. */
const faultsInLook = async ({page}) => {
  const faults = [];
  // Chromium keeps a tapped button dim for a moment.
  await page.waitForFunction(() => !document.querySelector('button:active'));
  for (const [colorScheme, rules] of [['dark', COLOUR_RULES], ['light']]) {
    await page.emulateMedia({colorScheme});
    await waitUntilStill(page);
    const findings = await seriousFindings(page, rules);
    faults.push(...findings.map(finding => `${colorScheme} ${finding}`));
  }
  const viewport = page.viewportSize();
  await page.setViewportSize(SMALL_PHONE);
  await waitUntilStill(page);
  faults.push(...(await page.evaluate(layoutFaults, LEAST_TARGET)));
  await page.setViewportSize(viewport);
  return faults;
};

// Runs in the page. A word too long for its line breaks anywhere, as "£1,234" over ".56".
const textFaults = () => {
  const layer = [...document.querySelectorAll('[aria-modal="true"]')].at(-1);
  const walker = document.createTreeWalker(
    layer ?? document.body,
    NodeFilter.SHOW_TEXT,
  );
  const faults = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const box = node.parentElement;
    if (!box.checkVisibility() || box.closest('svg, [aria-hidden="true"]')) {
      continue;
    }
    const isCut =
      box.scrollWidth > box.clientWidth + 1 ||
      box.scrollHeight > box.clientHeight * 1.3;
    if (isCut && box.clientWidth && !box.matches('textarea')) {
      faults.push(`cut short: ${node.data.slice(0, 60)}`);
    }
    for (const {0: word, index} of node.data.matchAll(/[^\s/–-]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({top}) => top));
      if (lines.size > 1 && !word.includes('@') && word.length < 16) {
        faults.push(`broken in two: ${word}`);
      }
      const {left, right} = range.getBoundingClientRect();
      const button = box.closest('button')?.getBoundingClientRect();
      if (left < button?.left - 1 || right > button?.right + 1) {
        faults.push(`outside its button: ${word}`);
      }
    }
  }
  return faults;
};

/** Sets the browser's own text size, as its settings page does: 2 is 200 %. */
export const setTextSize = async ({page, devTools}, scale) => {
  await devTools.send('Page.setFontSizes', {
    fontSizes: {standard: DEFAULT_FONT_SIZE * scale},
  });
  await waitUntilStill(page);
  await waitUntilStill(page);
};

/** What is off the side, cut short or broken in two, as the page now stands. */
export const faultsInFit = async ({page}) => [
  ...(await page.evaluate(layoutFaults, LEAST_TARGET)),
  ...(await page.evaluate(textFaults)),
];

export const looksRight = async phone =>
  assert.deepEqual(await faultsInLook(phone), []);
