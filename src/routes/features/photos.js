import {JobPhotos} from '~screens/photos/JobPhotos';
import {ShowcasePost} from '~screens/photos/ShowcasePost';

export const photoScreens = {JobPhotos, ShowcasePost};
