// Review requests and showcase posts.
export {
  handoverFields,
  isTooSoonForReview,
  reviewAskedOn,
  reviewMessageFor,
  reviewObstacleOf,
  reviewRequestFields,
  withCorrectedName,
  withReviewLink,
} from './reviews.js';
export {
  fillShowcase,
  MOST_SHOWCASE_PHOTOS,
  placeInShowcase,
  SHOWCASE_LAYOUTS,
  showcaseCaptionFor,
  suggestedLayoutFor,
  suggestedPhotoIds,
} from './showcase.js';
