// What lies outside the page: the network, the share sheet, the file chooser and the print dialog.
import {readFile} from 'node:fs/promises';
import {randomUUID} from 'node:crypto';
import {inProject} from '../../scripts/support/root.js';
import {pdfText} from './pdfText.js';

export const deviceOf = page => {
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  const during = async (event, action) =>
    (await Promise.all([page.waitForEvent(event), action()]))[0];

  return {
    clipboard,

    /** Waits until the app could start again with no network, then takes the network away. */
    goOffline: async () => {
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await page.context().setOffline(true);
    },
    goOnline: () => page.context().setOffline(false),

    /** Runs `action`, and gives the file that it shared (as a download) with the copied message. */
    shared: async action => {
      // Chromium has a share sheet of its own on some systems, which a test cannot operate.
      await page.evaluate(() => {
        navigator.canShare = () => false;
      });
      const download = await during('download', action);
      const fileName = download.suggestedFilename();
      const path = inProject(`tmp/shared/${randomUUID()}/${fileName}`);
      await download.saveAs(path);
      const bytes = await readFile(path);
      const text = fileName.endsWith('.pdf') ? pdfText(bytes) : undefined;
      return {fileName, path, bytes, text, message: await clipboard()};
    },

    /** Gives the browser a share sheet, which the user then backs out of. */
    cancelShares: () =>
      page.evaluate(() => {
        navigator.canShare = () => true;
        navigator.share = () =>
          Promise.reject(new DOMException('Share canceled', 'AbortError'));
      }),

    /** The text of the document that last went to the print dialog. */
    printed: () =>
      page
        .frameLocator('iframe.printing')
        .locator('body')
        .filter({hasText: /\S/})
        .textContent(),

    /** Runs `action`, and answers its file chooser with paths or `{name, mimeType, buffer}`. */
    choose: async (files, action) =>
      (await during('filechooser', action)).setFiles(files),
  };
};
