// A layout gives a document its opening, its running head and the look of its
// headings, table and panels. `opening` gets no paper when it is for a phone.
import {banner} from './banner.js';
import {classic} from './classic.js';
import {studio} from './studio.js';

export const LAYOUTS = {banner, classic, studio};

/** A layout that only a later release has is drawn as the first. */
export const layoutNamed = name =>
  Object.hasOwn(LAYOUTS, name) ? LAYOUTS[name] : banner;
