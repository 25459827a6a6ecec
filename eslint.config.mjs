import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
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
      ],
    },
  },
  layerRules,
);
