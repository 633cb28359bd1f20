import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 8 * BYTES_PER_MEGABYTE;
const FORBIDDEN_DIRECTORIES = ['dev', 'functions/src'];
const HERMESC_PATH_BY_HOST_PLATFORM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectDirectory = path.resolve(import.meta.dirname, '..');
const outputDirectory = path.join(projectDirectory, 'build');
const reactNativeCliPath = path.join(projectDirectory, 'node_modules/react-native/cli.js');
const hermescPath = createRequire(reactNativeCliPath).resolve(
  `hermes-compiler/hermesc/${HERMESC_PATH_BY_HOST_PLATFORM[process.platform]}`,
);

function runCommand(executablePath, args) {
  execFileSync(executablePath, args, { cwd: projectDirectory, stdio: ['ignore', 'ignore', 'inherit'] });
}

function formatMegabytes(byteCount) {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/**
 * Uses the options of a Gradle or Xcode release build except --reset-cache, which fails while another Metro
 * process writes to the shared cache. The output can therefore hold older .env values, and is never shipped.
 */
function bundleJavaScript({ platform, bundlePath, sourceMapPath }) {
  runCommand(process.execPath, [
    reactNativeCliPath,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, `${platform}-assets`)}`,
  ]);
}

function findForbiddenModules(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(sourcePath => path.relative(projectDirectory, sourcePath).replaceAll(path.sep, '/'))
    .filter(modulePath => FORBIDDEN_DIRECTORIES.some(directory => modulePath.startsWith(`${directory}/`)));
}

function buildBundle(platform) {
  const bundlePath = path.join(outputDirectory, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

  bundleJavaScript({ platform, bundlePath, sourceMapPath });
  const forbiddenModules = findForbiddenModules(sourceMapPath);
  if (forbiddenModules.length > 0) {
    throw new Error(`${platform} bundle must not contain these modules: ${forbiddenModules.join(', ')}`);
  }

  // As in both native release builds, -output-source-map moves the debug information out of the bytecode.
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const byteCount = statSync(bytecodePath).size;
  console.log(`${path.relative(projectDirectory, bytecodePath)}: ${formatMegabytes(byteCount)}`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${platform} bytecode exceeds the limit of ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
  }
}

try {
  mkdirSync(outputDirectory, { recursive: true });
  PLATFORMS.forEach(buildBundle);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
