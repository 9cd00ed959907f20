// Bundles the editor's core into the one HTML string that phones load in TenTap's WebView.
const { writeFileSync } = require('node:fs');
const { buildSync } = require('esbuild');

const folder = `${__dirname}/src/device/phone`;

const [script] = buildSync({
  entryPoints: [`${folder}/editorPageScript.ts`],
  bundle: true,
  minify: true,
  write: false,
  target: ['safari16', 'chrome105'],
}).outputFiles;

const policy =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:; font-src data:";

// In a script, the start of an HTML comment changes where the parser looks for the script's end.
const page = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="${policy}">
</head>
<body><script>${script.text.replaceAll('<!--', '\\x3C!--')}</script></body>
</html>`;

writeFileSync(
  `${folder}/editorPage.generated.ts`,
  `export const editorPage: string = ${JSON.stringify(page)};\n`,
);
