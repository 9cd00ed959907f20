<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Porchlight</title>
    <link rel="preload" href="/app/lantern.svg" as="image" fetchpriority="high" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/apple-touch-icon.png" />
    <meta name="apple-mobile-web-app-title" content="Porchlight" />
    <script src="/app/ground.js"></script>
    <style>
      body {
        overflow: hidden;
      }
      #root {
        position: absolute;
        inset: 0;
        display: flex;
        /* The splash. Every screen covers it. */
        background: url(/app/lantern.svg) center / 128px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Porchlight needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
