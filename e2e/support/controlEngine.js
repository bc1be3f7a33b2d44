// Runs in the page: finds whatever can be pressed by its accessible name, in one pass.
// Playwright's own `getByRole` would walk the whole page once for each role.
import {computeAccessibleName, getRole} from 'dom-accessibility-api';

const PRESSABLE = /^(button|link|tab|radio|checkbox|switch|menuitem|option)$/;

const isVisibleControl = element =>
  PRESSABLE.test(getRole(element)) &&
  !element.closest('[aria-hidden="true"]') &&
  element.checkVisibility({visibilityProperty: true});

const nameOf = element => computeAccessibleName(element).replace(/\s+/g, ' ');

/** `wanted` is JSON: a whole name, or a pattern's `[source, flags]`. */
export const queryAll = (root, wanted) => {
  const name = JSON.parse(wanted);
  const matches = Array.isArray(name)
    ? text => new RegExp(...name).test(text)
    : text => text === name;
  return [...root.querySelectorAll('a, button, input, option, [role]')].filter(
    element => isVisibleControl(element) && matches(nameOf(element)),
  );
};
