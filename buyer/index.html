<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark light" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" type="image/svg+xml" href="/src/icon.svg" />
    <title>Off Market</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Off Market needs JavaScript. Turn it on and reload this page.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
