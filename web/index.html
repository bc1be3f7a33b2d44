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
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-full.png" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/fonts/Poppins-Regular.ttf" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/fonts/Poppins-Medium.ttf" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/fonts/Poppins-SemiBold.ttf" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/fonts/Poppins-Bold.ttf" />
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./elements.css" />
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
