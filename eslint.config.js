const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer may import only from the layers after it. */
const LAYERS = [
    './app',
    './src/components',
    './src/hooks',
    './src/navigation',
    './src/state',
    './src/pdf',
    './src/services',
    './src/i18n',
    './src/styles',
    './src/db',
    './src/domain',
];
const RELEASE_SOURCE = ['./app', './src', './App.tsx', './index.tsx'];
const TOOLING_DIRECTORIES = ['./dev', './test', './e2e', './bench'];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const COLOR_PATTERN = '/#[0-9a-f]{3,8}\\b|\\b(rgb|hsl)a?\\(/i';
const COLOR_MESSAGE = 'Define colours in src/styles.';

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'e2e/output', 'coverage']),
    expoConfig,
    {
        settings: { 'import/resolver': { typescript: true } },
        rules: {
            curly: 'error',
            'import/no-unresolved': ['error', { ignore: ['^@test/'] }],
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
                    pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
                    pathGroupsExcludedImportTypes: ['builtin'],
                    alphabetize: { order: 'asc', caseInsensitive: true },
                    'newlines-between': 'always',
                },
            ],
        },
    },
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
                        { target: RELEASE_SOURCE, from: TOOLING_DIRECTORIES },
                    ],
                },
            ],
            'no-restricted-properties': [
                'error',
                { property: 'toSorted', message: HERMES_MESSAGE },
                { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
                { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
                ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map((property) => ({
                    object: 'Intl',
                    property,
                    message: HERMES_MESSAGE,
                })),
            ],
        },
    },
    {
        files: ['app/**', 'src/**'],
        ignores: ['src/styles/**', ...TEST_FILES],
        rules: {
            'no-restricted-syntax': [
                'error',
                { selector: `Literal[value=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
                { selector: `TemplateElement[value.raw=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
                { selector: 'Literal[value="web"]', message: 'Browser-specific code belongs in dev/.' },
            ],
        },
    },
    {
        files: ['src/domain/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            group: ['react*', '@react*', '@reduxjs/*', 'expo*', '@expo/*'],
                            message: 'src/domain is pure TypeScript.',
                        },
                    ],
                },
            ],
        },
    },
]);
