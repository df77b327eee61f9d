import { AndroidConfig, type ConfigPlugin, withAndroidColorsNight } from 'expo/config-plugins';

/**
 * Sets the Android window background in dark mode. expo-system-ui writes `android.backgroundColor`
 * to the `activityBackground` resource and gives it no night value.
 */
const withDarkWindowBackground: ConfigPlugin<{ color: string }> = (config, { color }) =>
  withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: 'activityBackground',
      value: color,
    });
    return modConfig;
  });

export default withDarkWindowBackground;
