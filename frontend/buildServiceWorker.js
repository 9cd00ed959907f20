// Adds the service worker to an exported browser app: node buildServiceWorker.js <folder>
const { createHash } = require('node:crypto');
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join, sep } = require('node:path');
const { buildSync } = require('esbuild');

const folder = process.argv[2];
const WORKER = 'service-worker.js';

/** Code, the page's own pictures and the interface's three fonts. */
const neededOffline =
  /\.(html|js|css|svg|ico)$|favicon-unread|(Prompt_600SemiBold|Roboto_400Regular|Roboto_700Bold)\.\w+\.ttf$/;

const page = join(folder, 'index.html');
const tag = `<meta name="service-worker" content="/app/${WORKER}" />`;
writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${tag}</head>`));

const files = readdirSync(folder, { recursive: true })
  .filter((file) => neededOffline.test(file) && file !== WORKER)
  .sort()
  .map((file) => {
    const hash = createHash('sha256')
      .update(readFileSync(join(folder, file)))
      .digest('base64');
    return {
      url: `/app/${file.replaceAll(sep, '/')}`,
      // A file with a hash in its name can come from the browser's cache.
      revision: /^(_expo|assets)/.test(file) ? null : hash,
      // While servers are upgraded in turn, one may answer with another release's file.
      integrity: `sha256-${hash}`,
    };
  });

buildSync({
  entryPoints: [join(__dirname, 'src/device/browser/serviceWorker.ts')],
  outfile: join(folder, WORKER),
  bundle: true,
  minify: true,
  target: 'es2020',
  define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
});
