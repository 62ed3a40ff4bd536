import assert from 'node:assert/strict';

import { difference } from 'es-toolkit/array';

import {
  getPackageName,
  LICENSES_PATH,
  listBundledPackageDirectories,
  listBundleSources,
  NATIVE_PLATFORMS,
  readJsonFile,
} from './bundle-sources';

const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|e2e|bench|scripts)\/|\.test\.tsx?$/;

for (const platform of NATIVE_PLATFORMS) {
  const sources = listBundleSources(platform);
  // If the source map's path format changed, DEVELOPMENT_SOURCE_PATTERN would never match.
  assert(
    sources.includes('src/app-root.tsx'),
    `The ${platform} source map must list src/app-root.tsx`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.equal(
    developmentSources.length,
    0,
    `The ${platform} bundle contains development modules: ${developmentSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

const creditedNames = readJsonFile<{ packages: { name: string }[] }[]>(LICENSES_PATH).flatMap(
  ({ packages }) => packages.map(({ name }) => name),
);
const missingNames = difference(listBundledPackageDirectories().map(getPackageName), creditedNames);
assert.equal(
  missingNames.length,
  0,
  `${LICENSES_PATH} lacks ${missingNames.join(', ')}: run npm run licenses`,
);
