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
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      html:lang(ko) {
        word-break: keep-all;
      }
      /* A ring in two tones shows on any theme. Text fields draw their own. */
      :where(button, [role]) {
        outline-offset: 1px;
      }
      :is(button, [role]):focus-visible {
        outline: 2px solid CanvasText;
        box-shadow: 0 0 0 2px Canvas;
      }
      :is([tabindex='-1'], [role='textbox']):focus-visible {
        outline: none;
        box-shadow: none;
      }
      input {
        text-overflow: ellipsis;
      }
      /* Focusing a field in a sheet that is still sliding in would scroll the sheet out of place. */
      [data-sheet-room] > div {
        overflow: clip !important;
      }
      /* Firefox would thicken a face that is bold already. */
      @supports (-moz-appearance: none) {
        body {
          font-synthesis-weight: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Porchlight needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
