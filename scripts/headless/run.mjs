// Runs a TypeScript script on the app's code: node scripts/headless/run.mjs SCRIPT [ARGUMENT...]
// One bundle starts several times faster than the same modules loaded one by one.
import { build } from 'esbuild';
import { rmSync } from 'node:fs';
import { constants } from 'node:os';
import { pathToFileURL } from 'node:url';
import { EXTENSIONS, fromRoot, HEADLESS_SKIA, SKIA } from './resolve.mjs';
import ownTempFolder from './ownTempFolder.mjs';

const [script] = process.argv.splice(2, 1);
const outfile = fromRoot(`node_modules/.cache/headless/${process.pid}.mjs`);
process.once('exit', () => rmSync(outfile, { force: true }));
process.once('exit', ownTempFolder());
// A signal would otherwise end the process without its exit handlers.
for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM'])
  process.once(signal, () => process.exit(128 + constants.signals[signal]));

await build({
  entryPoints: [fromRoot(script)],
  outfile,
  bundle: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
  resolveExtensions: EXTENSIONS,
  plugins: [
    {
      name: 'headless-skia',
      setup: ({ onResolve }) => {
        onResolve({ filter: SKIA }, () => ({ path: HEADLESS_SKIA }));
        // Node cannot load these as they are published, so they go into the bundle.
        onResolve({ filter: /^@shopify\/react-native-skia\// }, ({ path }) => ({
          path: fromRoot(`node_modules/${path}/index.js`),
        }));
      },
    },
  ],
});
await import(pathToFileURL(outfile).href);
