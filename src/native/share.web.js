// The Web Share API where there is one; otherwise the file is downloaded, and the message copied.
import {copyText} from './clipboard';

const DOWNLOAD_MS = 60000;

const download = file => {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), {
    href,
    download: file.name,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
};

/** Gives `{shared}`, and `byHand` where the user must attach the download and paste the message. */
export const share = async ({file, message, subject}) => {
  const copied = Boolean(message) && (await copyText(message));
  const content = {
    text: message,
    title: subject,
    files: file ? [file] : undefined,
  };
  if (navigator.canShare?.(content)) {
    try {
      await navigator.share(content);
      return {shared: true};
    } catch (error) {
      // AbortError means that the user cancelled. After any other error, such as too long a
      // delay since the tap, fall back to the download.
      if (error.name === 'AbortError') {
        return {shared: false};
      }
    }
  }
  if (file) {
    download(file);
  }
  return {shared: Boolean(file) || copied, byHand: true};
};
