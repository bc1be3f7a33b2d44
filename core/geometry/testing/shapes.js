// Outlines for tests and benchmarks.
import assert from 'node:assert/strict';

import fc from 'fast-check';

import {after} from '../polygons.js';
import {distance} from '../vectors.js';

export const SEEDED = {seed: 20270106, numRuns: 150};

/** `ring(0, 0, 4, 0, 4, 3)` is a triangle. */
export const ring = (...figures) =>
  figures.flatMap((x, i) => (i % 2 ? [] : {x, y: figures[i + 1]}));

export const sidesOf = points =>
  points.map((point, i) => distance(point, after(points, i)));

export const assertNear = (actual, expected, within = 1e-5) =>
  assert.ok(
    Math.abs(actual - expected) <= within,
    `${actual} is not within ${within} of ${expected}`,
  );

export const metres = (least, most) =>
  fc.integer({min: least * 1000, max: most * 1000}).map(mm => mm / 1000);

/** A square-cornered room with one stepped wall, from `[width, depth]` bays. */
export const steppedRoom = bays => {
  let x = 0;
  const steps = bays.flatMap(([width, depth]) => [
    {x, y: -depth},
    {x: (x += width), y: -depth},
  ]);
  return [...steps, {x, y: 0}, {x: 0, y: 0}];
};

// Neighbouring bays always differ in depth, so that every step is a real edge.
export const steppedRooms = fc
  .array(fc.tuple(metres(0.5, 3), metres(0.2, 1.5)), {
    minLength: 1,
    maxLength: 6,
  })
  .map(bays =>
    steppedRoom(bays.map(([w, d], i) => [w, i % 2 ? 3 + d : 3 - d])),
  );

/**
 * A random star-shaped outline: one corner in each direction from the centre, so it never
 * crosses itself.
 */
export const starRooms = (least = 1, most = 5) =>
  fc.array(metres(least, most), {minLength: 3, maxLength: 14}).map(radii =>
    radii.map((radius, i) => ({
      x: radius * Math.cos((2 * Math.PI * i) / radii.length),
      y: radius * Math.sin((2 * Math.PI * i) / radii.length),
    })),
  );
