import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import { existsSync, readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';
import hermesMissingApis from './scripts/hermesMissingApis.js';

/** What each folder of `src` may import besides itself and `core`. */
const layers = {
    navigation: ['screens', 'components', 'data', 'state', 'theme', 'i18n'],
    screens: [
        'components',
        'hooks',
        'data',
        'state',
        'theme',
        'i18n',
        'navigation/params',
        'navigation/hooks',
    ],
    components: ['hooks', 'theme', 'i18n'],
    hooks: ['theme', 'i18n'],
    data: ['services', 'state', 'ports'],
    services: ['db', 'ports'],
    adapters: ['ports'],
    state: ['ports'],
    db: [],
    ports: [],
    theme: [],
    i18n: [],
    core: [],
};

const screens = existsSync('src/screens') ? readdirSync('src/screens') : [];

const zones = [
    ...Object.entries(layers).map(([layer, allowed]) => ({
        target: `src/${layer}`,
        from: 'src',
        except: [...new Set([layer, 'core', ...allowed])],
    })),
    ...screens.map((name) => ({
        target: `src/screens/${name}`,
        from: 'src/screens',
        except: [name],
    })),
    { target: ['server', 'catalogue'], from: 'src', except: ['core'] },
    { target: 'src', from: ['server', 'catalogue'] },
    { target: 'catalogue', from: 'server' },
    { target: ['src', 'server', 'catalogue'], from: 'dev' },
    {
        target: ['src', 'server', 'catalogue', 'index.ts'],
        from: ['test', 'bench', 'scripts'],
    },
    { target: 'dev', from: ['test', 'bench'] },
    { target: 'index.ts', from: 'src', except: ['root', 'adapters'] },
    { target: 'index.ts', from: 'dev', except: ['notifier'] },
];

const wholeLibraries = [
    { name: 'date-fns', message: 'Import date-fns/NAME: the bundler keeps all of an index.' },
    { name: 'date-fns/locale', message: 'Format dates with useFormat.' },
    { name: '@expo/vector-icons', message: 'Use the Icon component.' },
];

const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, does not implement this.';
const hermesRules = {
    'no-restricted-globals': [
        'error',
        ...hermesMissingApis.globals.map((name) => ({ name, message: HERMES_MESSAGE })),
    ],
    'no-restricted-properties': [
        'error',
        ...Object.entries(hermesMissingApis.staticMembers).flatMap(([object, properties]) =>
            properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
        ),
        ...Object.values(hermesMissingApis.methods)
            .flat()
            .map((property) => ({ property, message: HERMES_MESSAGE })),
    ],
    'no-restricted-syntax': [
        'error',
        {
            // Matches map.values().filter(…), but not Object.values(record).filter(…).
            selector:
                'MemberExpression[property.name!=next] > CallExpression.object:matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name=matchAll])',
            message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
        },
    ],
};

export default defineConfig(
    globalIgnores(['**/dist', '**/.expo', '.cache', 'ios', 'android', 'drizzle', 'test-results']),
    tseslint.configs.recommended,
    {
        plugins: { 'import-x': importX },
        settings: {
            'import-x/extensions': ['.ts', '.tsx'],
            'import-x/ignore': ['node_modules'],
            'import-x/resolver-next': [createTypeScriptImportResolver()],
        },
        rules: {
            eqeqeq: 'error',
            'import-x/no-duplicates': 'error',
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
            'import-x/no-restricted-paths': ['error', { zones }],
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
        },
    },
    {
        files: ['index.ts', '{src,server,catalogue,dev,scripts}/**/*.{ts,tsx}'],
        extends: [tseslint.configs.strictTypeChecked],
        languageOptions: { parserOptions: { project: 'tsconfig.json' } },
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-confusing-void-expression': 'off',
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
            '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
            '@typescript-eslint/switch-exhaustiveness-check': [
                'error',
                { considerDefaultExhaustiveForUnions: true },
            ],
        },
    },
    {
        files: ['{src,dev}/**/*.{ts,tsx}'],
        plugins: { 'react-hooks': reactHooks },
        rules: {
            'no-restricted-imports': ['error', { paths: wholeLibraries }],
            'react-hooks/exhaustive-deps': 'error',
            'react-hooks/rules-of-hooks': 'error',
        },
    },
    {
        files: ['{src,dev}/**/*.{ts,tsx}'],
        ignores: ['**/*.web.*', 'dev/server/**'],
        rules: hermesRules,
    },
    {
        files: ['src/core/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    paths: wholeLibraries,
                    patterns: [
                        { regex: '^(react|expo|@expo|@react|node:)', message: 'Keep core pure.' },
                    ],
                },
            ],
        },
    },
    { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
