// The other keys configure native builds, with paths relative to the repository root.
const { name, slug, scheme, version, orientation, userInterfaceStyle, backgroundColor, ios } = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
    name,
    slug,
    scheme,
    version,
    orientation,
    userInterfaceStyle,
    backgroundColor,
    ios,
    platforms: ['ios', 'android', 'web'],
    plugins: ['expo-router'],
};
