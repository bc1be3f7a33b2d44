// Prints HTML to PDF, one document at a time, in a Chromium that is started on first use and
// kept open. The page runs no script and has no network.
import {existsSync} from 'node:fs';
import {Refusal} from '../errors.js';
import {findChromium} from './findChromium.js';

const MAX_WAITING = 40;
const TIMEOUT_MS = 30_000;

const unavailable = cause =>
  Object.assign(
    new Refusal(
      503,
      'This server cannot make PDFs, because Chromium is missing or would not start. Print from the browser instead, or install Chromium on the server (CHROMIUM_PATH names it).',
    ),
    {cause},
  );

const launch = async executablePath => {
  // Playwright would leave two temporary folders behind for each try.
  if (!existsSync(executablePath ?? '')) {
    throw unavailable();
  }
  // Loaded here because it takes a third of a second, and some servers never print.
  const {chromium} = await import('playwright-core');
  return chromium
    .launch({
      executablePath,
      args: [
        '--font-render-hinting=none',
        '--host-resolver-rules=MAP * ~NOTFOUND',
      ],
      // The server closes it, after the last request has been answered.
      handleSIGINT: false,
      handleSIGTERM: false,
      handleSIGHUP: false,
    })
    .catch(error => {
      throw unavailable(error);
    });
};

const openPage = async browser => {
  const page = await browser.newPage({javaScriptEnabled: false, offline: true});
  page.setDefaultTimeout(TIMEOUT_MS);
  await page.emulateMedia({media: 'print'});
  return page;
};

export const openPrinter = ({chromiumPath} = {}) => {
  let browser;
  let page;
  let queue = Promise.resolve();
  let waiting = 0;

  const closeBrowser = async () => {
    const old = browser;
    browser = null;
    page = null;
    await old?.close();
  };

  const printNow = async html => {
    try {
      if (!page || page.isClosed()) {
        await closeBrowser();
        browser = await launch(chromiumPath ?? findChromium());
        page = await openPage(browser);
      }
      await page.setContent(html);
      return await page.pdf({preferCSSPageSize: true, printBackground: true});
    } catch (error) {
      // Whatever went wrong, the next document gets a fresh browser.
      await closeBrowser();
      throw error;
    }
  };

  return {
    print: async html => {
      if (waiting >= MAX_WAITING) {
        throw new Refusal(503, 'The server is busy printing. Try again soon.');
      }
      waiting++;
      const job = queue.then(() => printNow(html));
      queue = job.catch(() => {}).then(() => waiting--);
      return job;
    },
    close: () => queue.then(closeBrowser),
  };
};
