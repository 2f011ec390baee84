module.exports = {
  dependencies: {
    // Only the VLC package's sample controls use it, and the patch removes them from its entry point.
    'react-native-vector-icons': { platforms: { android: null, ios: null } },
    // An optional dependency of react-native-sortables. The app's haptics use expo-haptics.
    'react-native-haptic-feedback': { platforms: { android: null, ios: null } },
  },
};
