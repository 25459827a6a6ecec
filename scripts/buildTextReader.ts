// Packs Tesseract and its language data, from node_modules, into one page that needs no network.
// It runs after every install; run it again after changing src/device/ocr/page.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';

/** English must come first. */
const LANGUAGES = ['eng', 'fra', 'deu', 'spa', 'por', 'ita'];
const CORE = 'node_modules/tesseract.js-core/tesseract-core-simd-lstm';
const FOLDER = 'assets/generated';
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval' blob:";

const bundle = (name: string): string =>
  buildSync({
    entryPoints: [`src/device/ocr/page/${name}.ts`],
    bundle: true,
    // The first with WebAssembly SIMD.
    target: 'chrome91',
    write: false,
  }).outputFiles[0].text;

const modelOf = (language: string): string =>
  readFileSync(
    `node_modules/@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
    'base64',
  );

const packed = {
  wasm: gzipSync(readFileSync(`${CORE}.wasm`)).toString('base64'),
  models: LANGUAGES.map(modelOf),
};

mkdirSync(FOLDER, { recursive: true });
writeFileSync(
  `${FOLDER}/reader.html`,
  `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<script id="worker" type="text/plain">
${readFileSync(`${CORE}.js`, 'utf8')};
const PACKED = ${JSON.stringify(packed)};
${bundle('worker')}
</script>
<script>${bundle('relay')}</script>
`,
);
