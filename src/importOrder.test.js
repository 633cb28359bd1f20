import { spawnSync } from 'node:child_process';

/** Returns the messages of the project's ESLint configuration for `source` at `filePath`. */
function lintSource(filePath, source) {
  const eslintArguments = [
    'node_modules/eslint/bin/eslint.js',
    '--format',
    'json',
    '--stdin',
    '--stdin-filename',
    filePath,
  ];
  const { stdout } = spawnSync(process.execPath, eslintArguments, { input: source, encoding: 'utf8' });
  return JSON.parse(stdout)[0].messages.map(({ message }) => message);
}

test.each([
  ['src/features/auth/example.js', '../profile/profileSlice'],
  ['functions/src/utils/example.js', '../createFunctions.js'],
])('rejects an upward import in %s', (filePath, importPath) => {
  const messages = lintSource(filePath, `import '${importPath}';\n`);

  expect(messages).toEqual([expect.stringContaining('Imports follow the order of IMPORT_ORDER')]);
});

test('accepts a downward import', () => {
  const messages = lintSource('src/features/profile/example.js', "import '../auth/authSlice';\n");

  expect(messages).toEqual([]);
});

test('rejects a feature that is missing from the order', () => {
  const messages = lintSource('src/features/unlisted/example.js', 'export const EXAMPLE = 1;\n');

  expect(messages).toEqual(['Add this entry of src/features to IMPORT_ORDER in eslint.config.js.']);
});
