<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>Insect Encyclopedia</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        hyphens: auto;
        hyphenate-limit-chars: 14 4 4;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/favicon.svg') center / 120px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Insect Encyclopedia needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
