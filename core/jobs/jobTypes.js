// A job's type is printed in public captions, so a title gives one only from this list.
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

/** The type once a job has a new title. One that did not come from the old title stays. */
export const jobTypeAfterRetitling = ({title, jobType}, newTitle) =>
  jobType === typeNamedIn(title) ? typeNamedIn(newTitle) : jobType;
