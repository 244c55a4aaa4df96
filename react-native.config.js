module.exports = {
  dependencies: {
    // Used for iCloud Drive only; on Android the library's provider is Google Drive.
    'react-native-cloud-storage': {platforms: {android: null}},
  },
};
