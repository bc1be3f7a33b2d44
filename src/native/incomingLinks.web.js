// The address that the page was opened with. A sign-in token is taken out of it
// at once, so that it stays out of the history and a reload does not use it again.
const openedWith = window.location.href;
if (new URL(openedWith).searchParams.has('signInToken')) {
  window.history.replaceState(null, '', '/');
}

export const onIncomingLink = listener => {
  listener(openedWith);
  return () => {};
};
