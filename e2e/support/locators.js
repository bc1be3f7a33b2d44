// How a test finds things on a page: by what a screen reader would call them.
import {selectors} from 'playwright-core';
import {build} from 'rolldown';
import {inProject} from '../../scripts/support/root.js';

const {output} = await build({
  input: inProject('e2e/support/controlEngine.js'),
  output: {format: 'iife', name: 'engine'},
  write: false,
});
await selectors.register(
  'control',
  `(() => {${output[0].code}; return engine})()`,
  {contentScript: true},
);

export const locatorsOn = page => ({
  control: name =>
    page.locator(
      `control=${JSON.stringify(name instanceof RegExp ? [name.source, name.flags] : name)}`,
    ),
  field: label =>
    page
      .getByLabel(label, {exact: true})
      .locator('xpath=self::input | self::textarea')
      .filter({visible: true})
      .last(),
  // A tab that is not the current one stays in the page, hidden only from screen readers.
  text: words =>
    page
      .getByText(words)
      .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]')
      .filter({visible: true}),
});
