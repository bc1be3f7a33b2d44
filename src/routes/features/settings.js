import {BusinessSetup} from '~screens/account/BusinessSetup';
import {Privacy} from '~screens/settings/Privacy';

export const settingsScreens = {BusinessSetup, Privacy};
