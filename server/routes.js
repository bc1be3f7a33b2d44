// Every group of routes. Each is a Fastify plugin.
import {magicLinkRoutes} from './accounts/magicLinkRoutes.js';
import {signInRoutes} from './accounts/signInRoutes.js';
import {serviceRoutes} from './http/serviceRoutes.js';
import {webAppRoutes} from './http/webApp.js';
import {printingRoutes} from './printing/printingRoutes.js';
import {photoRoutes} from './photos/photoRoutes.js';
import {syncRoutes} from './sync/syncRoutes.js';

export const routeGroups = [
  serviceRoutes,
  signInRoutes,
  magicLinkRoutes,
  syncRoutes,
  photoRoutes,
  printingRoutes,
  webAppRoutes,
];
