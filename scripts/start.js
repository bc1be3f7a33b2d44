// `npm start`: installs what is missing, builds the browser app and starts the server in this process.
import {installWhatIsMissing} from './support/install.js';
import {buildWebApp} from './support/webApp.js';

installWhatIsMissing();
await buildWebApp();
await import('../server/bin.js');
