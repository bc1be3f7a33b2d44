// A job's type appears in public captions, and a title may name the customer. So a type is
// taken from the title only if it is in this list.
import {wordsOf} from '../search/matching.js';

export const COMMON_JOB_TYPES = [
  'Bathroom',
  'Kitchen floor',
  'Splashback',
  'En suite',
  'Hallway',
  'Patio',
];

const spaced = text => ` ${wordsOf(text).join(' ')} `;

const typeNamedIn = title =>
  COMMON_JOB_TYPES.find(type => spaced(title).includes(spaced(type))) ?? '';

/** The job's type after its title changes. A type that the tiler set separately is kept. */
export const jobTypeAfterRetitling = ({title, jobType}, newTitle) =>
  jobType === typeNamedIn(title) ? typeNamedIn(newTitle) : jobType;
