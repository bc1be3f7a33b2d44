import {JobDetail} from '~screens/jobs/JobDetail';
import {JobForm} from '~screens/jobs/JobForm';
import {ReviewRequest} from '~screens/reviews/ReviewRequest';

export const jobScreens = {JobDetail, JobForm, ReviewRequest};
