import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Each layer may import only from those after it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'atoms',
  'toolbox',
  'imaging',
  'device',
  'project',
  'stitch',
  'helpers',
  'constants',
];

const CAPABILITIES = {
  regex:
    '^(expo-(image-picker|image-manipulator|media-library|file-system|sharing|video|video-thumbnails|clipboard|haptics|network|keep-awake|text-extractor)|react-native-(share|compressor|view-shot)|@react-native-async-storage|mediabunny|tesseract\\.js|node:.*)(/|$)',
  message: 'Only src/device touches the device.',
};

const FRAMEWORKS = {
  regex: '^(react|expo|@expo|@shopify|jotai)',
  message: 'This layer is plain TypeScript: no React, Expo or Skia.',
};

const layerRules = LAYERS.map((layer, index) => ({
  files: [`src/${layer}/**`, `src/${layer}.ts`],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: '^\\.\\./', message: 'Import through @/.' },
          index > 0 && {
            regex: `^@/(${LAYERS.slice(0, index).join('|')})(/|$)`,
            message: `Imports run downward: ${LAYERS.join(' > ')}.`,
          },
          layer !== 'device' && CAPABILITIES,
          index > LAYERS.indexOf('device') && FRAMEWORKS,
        ].filter(Boolean),
      },
    ],
  },
}));

/** What React Native and Expo add to the language's own globals. */
const ON_PHONES =
  /^((set|clear)(Timeout|Interval)|(request|cancel)AnimationFrame|queueMicrotask|Abort(Controller|Signal)|URL|URLSearchParams|Text(En|De)coder|console|performance|require)$/;

const NOT_ON_PHONES =
  'Hermes may lack this. Only .web and .node twins can use it.';

/** The web build and the tests have all of these, so only a phone would show the fault. */
const phoneRules = {
  files: ['src/**/*.{ts,tsx}'],
  ignores: [
    '**/*.{test,web,node}.*',
    'src/device/{canvasKit,ffmpeg,ocr/page}/**',
    'src/device/frames/copyFrame.ts',
  ],
  rules: {
    'no-restricted-globals': [
      'error',
      ...Object.keys({ ...globals.browser, ...globals.node })
        .filter((name) => !ON_PHONES.test(name))
        .concat(
          'Atomics',
          'FinalizationRegistry',
          'Iterator',
          'SharedArrayBuffer',
        )
        .map((name) => ({ name, message: NOT_ON_PHONES })),
    ],
    'no-restricted-properties': [
      'error',
      ...'toSorted toReversed toSpliced throwIfAborted isWellFormed toWellFormed isSubsetOf isSupersetOf isDisjointFrom symmetricDifference toBase64 toHex'
        .split(' ')
        .map((property) => ({ property, message: NOT_ON_PHONES })),
      ...'Array.fromAsync Object.groupBy Map.groupBy Promise.withResolvers Promise.try RegExp.escape Intl.Segmenter Intl.ListFormat Intl.PluralRules Intl.RelativeTimeFormat Intl.DisplayNames'
        .split(' ')
        .map((name) => name.split('.'))
        .map(([object, property]) => ({
          object,
          property,
          message: NOT_ON_PHONES,
        })),
    ],
  },
};

export default defineConfig(
  globalIgnores([
    '.expo',
    'android',
    'dist',
    'ios',
    'public',
    'test-results',
    'expo-env.d.ts',
  ]),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,scripts,modules}/**/*.{ts,tsx}', '*.ts'],
    ignores: ['**/*.test.*'],
    languageOptions: {
      parser: typescript.parser,
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'TSAsExpression > TSAsExpression',
          message: 'No double casts.',
        },
        {
          selector:
            'CallExpression[callee.property.name="saveLayer"][arguments.length>1]',
          message:
            'Native Skia reads these bounds after freeing them. Clip first instead.',
        },
      ],
    },
  },
  layerRules,
  phoneRules,
);
