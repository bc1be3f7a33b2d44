// The page that a mailed link opens. Mail apps do not open an app's own URL scheme, and mail
// scanners visit links, so this page only shows buttons and leaves the token unused.

const APP_SCHEME = 'tilingquotes';

/** `token` must already be known to hold only URL-safe characters. */
export const magicLinkPage = token => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Sign in</title>
<style>
  body { margin: 0; background: #F7F9FC; color: #10375C; font: 1rem/1.5 system-ui, sans-serif }
  h1 { margin: 0; padding: 56px 24px 28px; border-radius: 0 0 18px 18px; background: #10375C; color: #FFF; font-size: 1.6rem }
  main { max-width: 28rem; margin: auto }
  form { display: grid; gap: 12px; padding: 12px 24px }
  a, button { padding: 15px; border: 1px solid #10375C; border-radius: 12px; background: #FFF; color: inherit; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
  a { border-color: #F2A154; background: #F2A154 }
</style>
<main>
  <h1>Sign in</h1>
  <form action="/">
    <p>This link works once. Choose where to use it.</p>
    <input type="hidden" name="signInToken" value="${token}">
    <a href="${APP_SCHEME}://sign-in?signInToken=${token}">Open the app</a>
    <button>Carry on in this browser</button>
  </form>
</main>
</html>`;
