import { readdirSync } from 'node:fs'
import js from '@eslint/js'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const root = import.meta.dirname
const WORKSPACES = ['shared', 'backend', 'frontend', 'buyer']
const TESTS = ['**/*.test.{ts,tsx}', '*/test/**', 'e2e/**']

/** Inside a workspace, imports run down its list and never back up. */
const LAYERS = {
  frontend: ['app', 'screens', 'features', 'components', 'services', 'theme'],
  buyer: ['pages', 'features', 'components', 'services'],
  backend: ['cli', 'routers', 'jobs', 'services', 'adapters', 'db', 'core'],
}

const layerZones = Object.entries(LAYERS).flatMap(([workspace, layers]) =>
  layers.slice(1).map((layer, index) => ({
    target: `${workspace}/src/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${workspace}/src/${above}`),
    message: `Imports run down this list: ${layers.join(', ')}.`,
  })),
)

const workspaceZones = WORKSPACES.map((workspace) => ({
  target: `${workspace}/src`,
  from: WORKSPACES.filter((other) => other !== workspace && other !== 'shared'),
  message: 'A workspace imports only from shared.',
}))

const featureZones = ['frontend', 'buyer'].flatMap((workspace) => {
  const features = `${workspace}/src/features`
  const present = readdirSync(`${root}/${workspace}/src`).includes('features')
  return (present ? readdirSync(`${root}/${features}`) : []).flatMap((feature) => [
    {
      target: `${features}/${feature}`,
      from: features,
      except: [`./${feature}`],
      message: 'Features do not import each other; a screen puts them together.',
    },
    {
      target: LAYERS[workspace]
        .slice(0, LAYERS[workspace].indexOf('features'))
        .map((layer) => `${workspace}/src/${layer}`),
      from: `${features}/${feature}`,
      except: ['./index.ts'],
      message: 'Import a feature through its index.',
    },
  ])
})

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'demo-data/', 'test-results/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.cjs', 'frontend/**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Jest's module factories are hoisted above imports, so they can only require.
    files: ['frontend/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{frontend,buyer}/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: root } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: `${root}/{${WORKSPACES.join(',')}}/tsconfig.json`,
          noWarnOnMultipleProjects: true,
        }),
      ],
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: root, zones: [...workspaceZones, ...layerZones, ...featureZones] },
      ],
    },
  },
  {
    files: ['{frontend,shared}/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it, so it would crash only on a phone.' },
      ],
    },
  },
  {
    files: ['shared/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['node:*', 'react', 'react-*', 'expo*'],
              message: 'Shared code runs on the server, on phones and in browsers.',
            },
          ],
        },
      ],
    },
  },
)
