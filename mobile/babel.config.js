// A browser runs worklets as plain functions, so their copies as text can be left out.
const WEB_WORKLETS = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    plugins: isWeb ? [['react-native-worklets/plugin', WEB_WORKLETS]] : [],
  };
};
