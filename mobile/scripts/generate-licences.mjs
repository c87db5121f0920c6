// Collects the licence files of the app's runtime dependencies, for the Licences screen.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const APP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_PATH = join(APP_DIRECTORY, 'src/features/settings/generated/licences.json');
const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;
// Expo and React Native declare these build tools as dependencies, but no bundle contains them.
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)|^babel-|^@types\//,
  /^@expo\/(cli|config|config-plugins|env|fingerprint|image-utils|metro|metro-config)$/,
  /^@expo\/(local-build-cache-provider|prebuild-config)$|^expo-modules-autolinking$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin|metro-config)$/,
  /^(hermes-compiler|metro-source-map|react-devtools-core|yargs)$/,
];

function readManifest(directory) {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

/** `require.resolve` cannot be used, because many packages do not export their package.json. */
function findPackageDirectory(name, dependentDirectory) {
  const directory = createRequire(join(dependentDirectory, 'package.json'))
    .resolve.paths(`${name}/package.json`)
    .map((searchPath) => join(searchPath, name))
    .find(existsSync);
  if (!directory) throw new Error(`${name}, required by ${dependentDirectory}, is not installed.`);
  return directory;
}

function listDependencyDirectories() {
  const directories = new Set([APP_DIRECTORY]);
  // Iterating a Set also visits the entries that the loop adds.
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      directories.add(findPackageDirectory(name, directory));
    }
  }
  return [...directories].slice(1);
}

/** Removes horizontal rules and the line breaks within paragraphs, so that the text can wrap. */
function unwrapParagraphs(text) {
  const paragraphs = text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function readLicence(directory) {
  const { name, license } = readManifest(directory);
  const texts = readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'));
  return { name, licence: license, text: unwrapParagraphs(texts.join('\n\n')) };
}

// A package that is installed in several versions is listed once.
const licencesByName = new Map(
  listDependencyDirectories()
    .map(readLicence)
    .map((licence) => [licence.name, licence]),
);
const licences = [...licencesByName.keys()].sort().map((name) => licencesByName.get(name));

mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
