// Fails when a production bundle in dist/ contains a module from dev/, tests/ or bench/.
const fs = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const BUNDLE_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|tests|bench)\//;

const readBundleSources = (platform) => {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(fs.readFileSync(path.join(directory, fileName))).sources);
};

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  if (!sources.includes('/App.js')) {
    throw new Error(`${platform} source map has no "/App.js"; its path format may have changed`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`${platform} bundle contains ${developmentModules.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, tests/ or bench/`);
}
