const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { availableParallelism } = require('node:os');
const path = require('node:path');

/** The Metro config of an Expo project root that shares this repository's source and packages. */
function createMetroConfig(projectRoot) {
  return withNativeWind(
    {
      ...getDefaultConfig(projectRoot),
      maxWorkers: availableParallelism(),
      watchFolders: [__dirname],
    },
    {
      input: path.join(__dirname, 'src/global.css'),
      configPath: path.join(__dirname, 'tailwind.config.ts'),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
}

module.exports = { createMetroConfig };
