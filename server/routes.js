// Every group of routes. Each is a Fastify plugin.
import {magicLinkRoutes} from './auth/magicLinkRoutes.js';
import {signInRoutes} from './auth/signInRoutes.js';
import {customerPageRoutes} from './customerPage/customerPageRoutes.js';
import {deletionRoutes} from './deletion/deletionRoutes.js';
import {exportRoutes} from './export/exportRoutes.js';
import {geoRoutes} from './geo/geoRoutes.js';
import {serviceRoutes} from './http/serviceRoutes.js';
import {webAppRoutes} from './http/webApp.js';
import {photoRoutes} from './photos/photoRoutes.js';
import {printingRoutes} from './printing/printingRoutes.js';
import {recoveryRoutes} from './sync/recoveryRoutes.js';
import {syncRoutes} from './sync/syncRoutes.js';
import {teamRoutes} from './team/teamRoutes.js';

export const routeGroups = [
  serviceRoutes,
  signInRoutes,
  magicLinkRoutes,
  exportRoutes,
  deletionRoutes,
  teamRoutes,
  syncRoutes,
  recoveryRoutes,
  photoRoutes,
  geoRoutes,
  printingRoutes,
  customerPageRoutes,
  webAppRoutes,
];
