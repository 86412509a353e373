const { AndroidConfig } = require('expo/config-plugins');

/** Android caps AsyncStorage at 6 MB unless this Gradle property says otherwise. */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '64' }],
  'withStorageSize',
);
