// HTML that is safe by construction: whatever goes into a `markup` template is
// escaped, unless it came out of one.
class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

const SPECIAL = /[&<>"']/;
const EVERY_SPECIAL = new RegExp(SPECIAL, 'g');

const sourceOf = value => {
  if (typeof value === 'string') {
    // Most text has nothing to escape, and looking is cheaper than replacing.
    return SPECIAL.test(value)
      ? value.replace(EVERY_SPECIAL, found => ENTITIES[found])
      : value;
  }
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(sourceOf).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return typeof value === 'number' ? `${value}` : sourceOf(String(value));
};

/**
 * markup`<p title="${name}">${items}</p>`. Lists are joined, and null, undefined
 * and false print nothing. Always quote attributes. `String(...)` gives the HTML.
 */
export const markup = (parts, ...values) => {
  let source = parts[0];
  for (let at = 0; at < values.length; at++) {
    source += sourceOf(values[at]) + parts[at + 1];
  }
  return new Markup(source);
};

/** For source that we wrote, such as a style sheet. Never for a user's text. */
export const ownMarkup = source => new Markup(source);
