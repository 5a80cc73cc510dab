const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// At 16 kB a game, the default of 6 MB holds 375 games, and 20,000 games need 320 MB. No space is reserved.
const DATABASE_SIZE_MB = 1024;

/** Raises the size limit of AsyncStorage's SQLite database. */
module.exports = function withAndroidDatabaseSize(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return config;
  });
};
