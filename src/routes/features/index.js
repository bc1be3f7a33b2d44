// Every screen above the tabs. A feature adds its list here.
import {accessScreens} from './access';
import {areaScreens} from './areas';
import {customerScreens} from './customers';
import {documentScreens} from './documents';
import {invoiceScreens} from './invoices';
import {jobScreens} from './jobs';
import {photoScreens} from './photos';
import {pricingScreens} from './pricing';
import {quoteScreens} from './quotes';
import {settingsScreens} from './settings';

export const featureScreens = {
  ...accessScreens,
  ...areaScreens,
  ...customerScreens,
  ...documentScreens,
  ...invoiceScreens,
  ...jobScreens,
  ...photoScreens,
  ...pricingScreens,
  ...quoteScreens,
  ...settingsScreens,
};
