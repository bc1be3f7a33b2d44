import {ChoosePassword} from '~screens/account/ChoosePassword';
import {SyncDetail} from '~screens/settings/SyncDetail';
import {Team} from '~screens/team/Team';

export const accessScreens = {ChoosePassword, SyncDetail, Team};
