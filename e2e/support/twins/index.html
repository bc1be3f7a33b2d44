<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Device services</title>
  </head>
  <body>
    <button id="go">Go</button>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
