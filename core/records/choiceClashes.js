// Clashes on a quote's choices where the two phones wrote different fields: one removed what the
// other edited, or one typed on a line whose product the other changed.
import {clashOf, removalClash} from './clashes.js';
import {stampAt} from './versions.js';

const itemOf = (record, list, id) => record[list].find(item => item.id === id);

const withClash = (record, clash) => ({
  ...record,
  clashes: [...record.clashes, clash],
});

// A pooled line has a part in each room, and one notice serves for them all.
const withRemovalNotice = (record, path, removal, edit) =>
  record.clashes.some(
    ({isRemoval, written, displaced}) =>
      isRemoval &&
      written.order === removal.order &&
      displaced.order === edit.order,
  )
    ? record
    : withClash(record, removalClash(path, removal, edit));

/** A zone or a part that one phone removed and another edited stays, in either order. */
const keepIfEdited = (before, next, path, {stamp, hasSeen}) => {
  const [list, id] = path.split('/');
  const itemPath = `${list}/${id}`;
  const [was, is] = [before, next].map(record => itemOf(record, list, id));
  if (!was || was.isRemoved === is.isRemoved) {
    return next;
  }
  const earlier = stampAt(before, path);
  if (hasSeen(earlier)) {
    const isStale = clash => is.isRemoved && clash.path === itemPath;
    return {...next, clashes: next.clashes.filter(clash => !isStale(clash))};
  }
  if (was.isRemoved) {
    return withRemovalNotice(next, itemPath, earlier, stamp);
  }
  const kept = {
    ...next,
    [list]: next[list].map(item =>
      item === is ? {...is, isRemoved: false} : item,
    ),
    versions: {...next.versions, [path]: earlier},
  };
  return withRemovalNotice(kept, itemPath, stamp, earlier);
};

// Products are compared by id, since a new size or coverage leaves what was typed in place.
const idsIn = choice => [choice].flat().map(each => each?.id ?? each);

const stillHas = (choice, typedFor) =>
  idsIn(typedFor).every(id => idsIn(choice).includes(id));

/**
 * If one phone typed on a line while another changed its product, adds a clash that offers
 * the original product.
 */
const offerTypedFor = (before, next, part, paths, {hasSeen}) => {
  const choicesId = part.id.slice(0, part.id.lastIndexOf(':'));
  const [was, is] = [before, next].map(x => itemOf(x, 'choices', choicesId));
  const typingPath = `parts/${part.id}/typedFor`;
  const typing = stampAt(next, typingPath);
  return Object.entries(part.typedFor).reduce((record, [name, value]) => {
    const path = `choices/${choicesId}/${name}`;
    const isOffered = record.clashes.some(
      clash => clash.path === path && stillHas(clash.value, value),
    );
    if (!was || stillHas(is[name], value) || isOffered) {
      return record;
    }
    const isTypedNow = paths.includes(typingPath);
    const isChangedNow = stillHas(was[name], value) && !hasSeen(typing);
    return isTypedNow || isChangedNow
      ? withClash(record, clashOf(path, typing, stampAt(next, path), {value}))
      : record;
  }, next);
};

/** Adds these clashes to `next`, which is the quote `before` after a write to `paths`. */
export const withChoiceClashes = (before, next, paths, write) => {
  let quote = next;
  for (const path of paths) {
    if (/^(choices|parts)\/[^/]+\/isRemoved$/.test(path)) {
      quote = keepIfEdited(before, quote, path, write);
    }
  }
  for (const part of quote.parts.filter(({typedFor}) => typedFor)) {
    quote = offerTypedFor(before, quote, part, paths, write);
  }
  return quote;
};
