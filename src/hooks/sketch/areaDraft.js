// Converts between an area record and the editor's AreaDraft.
import isEqual from 'fast-deep-equal';
import pick from 'lodash/pick';
import {facesOf, zonesOf} from '~core/geometry';
import {
  areaFieldsOf,
  blankSketch,
  findingOn,
  overlapOfRooms,
  sketchOf,
  unmeasuredOf,
} from '~core/geometry/editor';
import {formatArea} from '~core/money';
import {baseOf} from '~core/records';

const NAMES_LISTED = 8;

export const draftFrom = area => ({
  name: area?.name ?? '',
  room: area?.room ?? '',
  surface: area?.surface ?? 'floor',
  sketch: area ? sketchOf(area) : blankSketch(),
  faceId: 'main',
  trail: null,
});

export const differs = (draft, saved) =>
  !isEqual({...draft, faceId: saved.faceId}, saved);

export const isDrawn = ({sketch, trail}) =>
  sketch.faces[0].corners.length > 0 ||
  sketch.faces.length > 1 ||
  Boolean(sketch.faces[0].picture) ||
  trail?.points.length > 0;

/** Only what has changed, so that a new name cannot clash with another phone's sketch. */
export const changedFields = (draft, saved) => ({
  ...(draft.name !== saved.name && {name: draft.name}),
  ...(draft.room !== saved.room && {room: draft.room}),
  ...(isEqual([draft.sketch, draft.surface], [saved.sketch, saved.surface])
    ? {}
    : areaFieldsOf(draft)),
});

const PARTS = [['name'], ['room'], ['surface', 'sketch', 'faceId', 'trail']];

/**
 * Returns the `draft` to open and its `start`, which holds `from`, the draft before any
 * edits, and `base`, the versions to save against. Only the parts that unsaved work changed
 * are restored, so another phone's edits to the other parts show.
 */
export const resumed = (area, unsaved) => {
  const saved = draftFrom(area);
  const base = area && baseOf(area);
  if (!unsaved) {
    return {draft: saved, start: {from: saved, base}};
  }
  const {draft, from = saved} = unsaved;
  const changed = PARTS.filter(part =>
    differs({...from, ...pick(draft, part)}, from),
  ).flat();
  // If another phone has changed the same part since, keep the old base, so that saving
  // reports a clash.
  const isClear =
    unsaved.from && isEqual(pick(from, changed), pick(saved, changed));
  return {
    draft: {...saved, ...pick(draft, changed)},
    start: {
      from: {...saved, ...pick(from, changed)},
      base: isClear ? base : (unsaved.base ?? undefined),
    },
  };
};

export const freeName = (areas, surface) => {
  const nameAt = count => `${surface === 'wall' ? 'Wall' : 'Room'} ${count}`;
  let count = 1;
  while (areas.some(area => area.name === nameAt(count))) {
    count += 1;
  }
  return nameAt(count);
};

const roughWarning = names => ({
  title:
    names.length > 1
      ? `${names.length} lengths are only drawn`
      : '1 length is only drawn',
  message: `Not typed yet: ${names.slice(0, NAMES_LISTED).join(', ')}${names.length > NAMES_LISTED ? ' and more' : ''}. The area is a guess until they are.`,
});

/** Why the area may be wrong, as `{title, message}`, or null. */
export const saveWarningFor = (draft, lengthUnit) => {
  const slip =
    facesOf(draft)
      .map(face => findingOn(face, lengthUnit))
      .find(finding => finding?.tone === 'warning') ?? overlapOfRooms(draft);
  if (slip) {
    return {title: 'A length may be mistyped', message: slip.text};
  }
  const rough = unmeasuredOf(draft);
  return rough.length ? roughWarning(rough) : null;
};

/** "11.00 m²", or "floor 3.37 m², walls 17.20 m²". */
export const areasText = draft => {
  const zones = zonesOf(draft);
  const figureOf = ({name, areaM2}) =>
    zones.length > 1
      ? `${name.toLowerCase()} ${formatArea(areaM2)}`
      : formatArea(areaM2);
  return zones.map(figureOf).join(', ');
};
