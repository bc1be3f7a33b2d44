import {BusinessSetup} from '~screens/account/BusinessSetup';
import {FaultLog} from '~screens/faults/FaultLog';
import {Clashes} from '~screens/settings/Clashes';
import {DeleteData} from '~screens/settings/DeleteData';
import {ExportData} from '~screens/settings/ExportData';
import {Privacy} from '~screens/settings/Privacy';

export const settingsScreens = {
  BusinessSetup,
  Clashes,
  DeleteData,
  ExportData,
  FaultLog,
  Privacy,
};
