const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const MAX_LINE_COUNT = 300;

const colorLiteralRestriction = {
    selector: 'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|rgba?\\(|hsla?\\(|(white|black)$)/i]',
    message: 'Define colors in src/styles.',
};

const webBranchRestriction = {
    selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
    message: 'Put browser-specific code behind an adapter in dev/adapters.',
};

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', '**/*.generated.ts', 'android', 'ios', 'coverage', 'screenshots', 'playwright-report']),
    expoConfig,
    {
        linterOptions: { noInlineConfig: true },
        rules: {
            eqeqeq: 'error',
            'max-lines': ['error', MAX_LINE_COUNT],
            // TypeScript checks these, without parsing every imported package a second time.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/ban-ts-comment': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    {
        files: ['*.js', 'dev/*.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        name: 'production code',
        files: ['index.ts', 'app/**', 'src/**', 'server/src/**'],
        ignores: ['**/__tests__/**', '**/*.test.{ts,tsx}', 'src/testing/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        { regex: '^\\.{1,2}/(.*/)?(dev|testing)(/|$)', message: 'Production code cannot import dev or test code.' },
                    ],
                },
            ],
        },
    },
    {
        name: 'typed source',
        files: ['{app,dev,src}/**/*.{ts,tsx}', 'server/{dev,src}/**/*.ts'],
        ignores: ['**/__tests__/**', '**/*.test.{ts,tsx}', 'src/testing/**'],
        rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
        name: 'app code',
        files: ['{app,src}/**/*.{ts,tsx}'],
        ignores: ['src/styles/**'],
        rules: { 'no-restricted-syntax': ['error', colorLiteralRestriction, webBranchRestriction] },
    },
    {
        name: 'code without React',
        files: ['e2e/**', 'server/**'],
        rules: {
            // Playwright fixtures call a parameter named `use`.
            'react-hooks/rules-of-hooks': 'off',
            'expo/no-dynamic-env-var': 'off',
            'expo/no-env-var-destructuring': 'off',
        },
    },
]);
