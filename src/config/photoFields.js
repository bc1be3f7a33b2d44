import {longTextField} from '~core/records';
import {optionsOf} from './optionsOf';

export const PHOTO_KINDS = {
  before: 'Before',
  progress: 'Progress',
  after: 'After',
};

export const photoKindOptions = optionsOf(PHOTO_KINDS);

export const showcaseLayoutOptions = [
  {value: 'single', label: 'Single'},
  {value: 'grid', label: '2×2'},
  {value: 'beforeAfter', label: 'Before/after'},
];

export const captionFields = {
  caption: {
    label: 'Caption',
    kind: 'multiline',
    schema: longTextField,
    hint: 'It is copied too, for apps that take only the picture.',
  },
};
