const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Sets the size limit of AsyncStorage's database on Android. The default of 6 MB holds about one season.
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeMegabytes: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeMegabytes }) {
    return withGradleProperties(config, (modConfig) => {
        modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            modConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(sizeMegabytes)
        );
        return modConfig;
    });
};
