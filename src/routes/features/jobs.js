import {JobDetail} from '~screens/jobs/JobDetail';
import {JobForm} from '~screens/jobs/JobForm';

export const jobScreens = {JobDetail, JobForm};
