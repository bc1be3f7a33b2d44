// A social post of a finished job: which photos fill it, and its caption.
export const MOST_SHOWCASE_PHOTOS = 6;

/** Each layout's places, row by row. */
export const SHOWCASE_LAYOUTS = {
  single: [['Photo']],
  grid: [
    ['Top left', 'Top right'],
    ['Bottom left', 'Bottom right'],
  ],
  beforeAfter: [['Before', 'After']],
};

const ofKind = (photos, wanted) => photos.filter(({kind}) => kind === wanted);

const finishedFirst = photos =>
  ['after', 'progress', 'before'].flatMap(kind => ofKind(photos, kind));

/**
 * The photos to preselect: the newest of the finished work, plus one "before" photo
 * if there is one.
 */
export const suggestedPhotoIds = photos => {
  const ranked = finishedFirst([...photos].reverse());
  const best = ranked.slice(0, MOST_SHOWCASE_PHOTOS);
  const [before] = ofKind(ranked, 'before');
  const picked =
    before && !best.includes(before) ? [...best.slice(0, -1), before] : best;
  return picked.map(({id}) => id);
};

export const suggestedLayoutFor = photos => {
  if (['before', 'after'].every(kind => ofKind(photos, kind).length > 0)) {
    return 'beforeAfter';
  }
  return photos.length >= 4 ? 'grid' : 'single';
};

/**
 * `{place: photo}` for a layout, with no photo twice, and undefined where they run out.
 * `placed` is `{place: id}` for those that the tiler chose.
 */
export const fillShowcase = (layout, picked, placed = {}) => {
  const places = SHOWCASE_LAYOUTS[layout].flat();
  const filled = {};
  let spare = finishedFirst(picked);
  const put = (place, photo) => {
    filled[place] = photo;
    spare = spare.filter(other => other !== photo);
  };
  for (const place of places) {
    put(
      place,
      spare.find(({id}) => id === placed[place]),
    );
  }
  // Fill "After" first, so that it gets the most finished photo even if none is marked "after".
  for (const place of layout === 'beforeAfter' ? ['After', 'Before'] : places) {
    put(place, filled[place] ?? spare.at(place === 'Before' ? -1 : 0));
  }
  return filled;
};

/**
 * The new `placed` after a photo is put in a place. If it was in another place, the
 * two photos swap.
 */
export const placeInShowcase = (filled, place, id) =>
  Object.fromEntries(
    Object.entries(filled).map(([other, photo]) => {
      const stays = photo?.id === id ? filled[place]?.id : photo?.id;
      return [other, other === place ? id : stays];
    }),
  );

/** It is public, so it takes nothing from the title, the customer or the address. */
export const showcaseCaptionFor = ({jobType, town}, business) =>
  `${jobType || 'Our latest job'}${town ? ` in ${town}` : ''}, tiled by ${business.name}. Get in touch for a quote.\n\n#tiling #tiler`;
