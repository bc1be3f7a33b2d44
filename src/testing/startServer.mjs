// One real server for all of Jest's tests. Each test makes an account of its own on it.
import {startServerProcess} from '../../e2e/support/serverProcess.js';

export default async () => {
  globalThis.testServer = await startServerProcess();
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
  process.env.TEST_DATA_DIR = globalThis.testServer.dataDir;
};
