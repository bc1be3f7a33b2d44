// A refused change in words, so that what was typed can still be read.
const HIDDEN_FIELDS =
  /^(id|position|createdAt|updatedAt|source|sketch|asAgreed|seen|sourceFields|joins|leaves|returns|wasReplaced|replacedBy)$|Ids?$/;

const spaced = name => name.replace(/[A-Z]/g, big => ` ${big.toLowerCase()}`);
export const labelled = name => name[0].toUpperCase() + spaced(name.slice(1));

const isShown = ([name, value]) =>
  !HIDDEN_FIELDS.test(name) &&
  value !== null &&
  value !== false &&
  `${value}` !== '';

export const inWords = value => {
  if (Array.isArray(value)) {
    return value.map(inWords).join('; ');
  }
  return typeof value === 'object' && value !== null
    ? Object.entries(value)
        .filter(isShown)
        .map(([name, inner]) => `${spaced(name)} ${inWords(inner)}`)
        .join(', ')
    : String(value);
};

/** Takes a change or a send. `typed` has a line for each field. */
export const describeChange = ({type, fields, draft, number, remove}) => ({
  title: `${labelled(type)} ${number ? `${number} not sent` : remove ? 'not deleted' : 'not saved'}`,
  typed: Object.entries(fields ?? draft ?? {})
    .filter(isShown)
    .map(([name, value]) => `${labelled(name)}: ${inWords(value)}`)
    .join('\n'),
});
