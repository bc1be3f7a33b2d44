// The browser's clipboard. It fails if the page does not have the focus.
export const copyText = async text => {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
};
