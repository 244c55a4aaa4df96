const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** The preview's renderer. No other module is mapped, and none for a phone. */
const WEB_RENDERER_MODULES = new Map([
  ['react-native', 'react-native-web'],
  [
    'react-native/Libraries/Image/AssetRegistry',
    'react-native-web/dist/modules/AssetRegistry',
  ],
]);

const resolveRequest = (context, moduleName, platform) => {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    {
      ...context,
      mainFields: ['browser', 'module', 'main'],
      preferNativePlatform: false,
      unstable_conditionNames: ['browser'],
    },
    WEB_RENDERER_MODULES.get(moduleName) ?? moduleName,
    platform,
  );
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {platforms: ['android', 'ios', 'web'], resolveRequest},
});
