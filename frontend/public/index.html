<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Porchlight</title>
    <script src="/app/ground.js"></script>
    <style>
      body {
        overflow: hidden;
      }
      #root {
        position: absolute;
        inset: 0;
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Porchlight needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
