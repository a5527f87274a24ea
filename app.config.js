/** The header colour of src/styles/colors.ts. */
const BACKGROUND_COLOR = '#0B1F3A';

// Only a debug build needs the network, to load its bundle from Metro.
const isDevelopment = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopment ? 'com.quinteto.futsal.dev' : 'com.quinteto.futsal';

/** Requested by the Expo template and by expo-file-system. The file picker and the share sheet need none of them. */
const UNUSED_PERMISSIONS = ['INTERNET', 'SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
    name: 'Quinteto',
    slug: 'quinteto',
    scheme: 'quinteto',
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    locales: { pt: { ios: { NSPhotoLibraryAddUsageDescription: 'Para guardar a imagem de um relatório nas suas fotos.' } } },
    ios: {
        bundleIdentifier: applicationId,
        supportsTablet: true,
        requireFullScreen: true,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            // "Save Image" in the share sheet needs this text.
            NSPhotoLibraryAddUsageDescription: 'To save the image of a report to your photos.',
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
            RCTAsyncStorageExcludeFromBackup: true,
        },
    },
    android: {
        package: applicationId,
        allowBackup: false,
        blockedPermissions: isDevelopment ? [] : UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            // Android takes only the alpha channel for a themed icon.
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: BACKGROUND_COLOR,
        },
    },
    plugins: [
        ['expo-router', { sitemap: false }],
        ['expo-localization', { supportedLocales: { ios: ['en', 'pt-BR', 'pt-PT'] } }],
        ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR }],
        '@react-native-community/datetimepicker',
        ['./plugins/withAsyncStorageSize', { sizeMegabytes: 256 }],
    ],
};
