// Every screen above the tabs. A feature adds its list here.
import {customerScreens} from './customers';
import {jobScreens} from './jobs';
import {settingsScreens} from './settings';

export const featureScreens = {
  ...customerScreens,
  ...jobScreens,
  ...settingsScreens,
};
