// The launch picture in web/index.html.
export const hideSplash = async () =>
  document.getElementById('splash')?.remove();
