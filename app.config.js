/** @type {import('expo/config').ExpoConfig} */
module.exports = {
    name: 'Quinteto',
    slug: 'quinteto',
    scheme: 'quinteto',
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    ios: { supportsTablet: true, requireFullScreen: true },
    plugins: ['expo-router', 'expo-localization', '@react-native-community/datetimepicker'],
};
