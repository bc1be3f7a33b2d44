<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#10375C" />
    <meta
      name="description"
      content="From the tape measure to a paid invoice, with or without signal." />
    <title>Tiling Quotes</title>
    <!-- Chromium decodes it again for every screen, and an SVG costs it a whole document. -->
    <link rel="icon" href="/icon-32.png" />
    <link rel="apple-touch-icon" href="/icon-full.png" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="./fonts/Poppins-Regular.woff2" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="./fonts/Poppins-Medium.woff2" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="./fonts/Poppins-SemiBold.woff2" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="./fonts/Poppins-Bold.woff2" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./patches.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash" aria-hidden="true">
      <img src="/icon.svg" alt="" width="128" height="128" />
    </div>
    <noscript>Tiling Quotes needs JavaScript.</noscript>
    <script type="module" src="./main.js"></script>
  </body>
</html>
