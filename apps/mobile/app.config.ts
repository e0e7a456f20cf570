/** The Expo configuration. `APP_VARIANT` selects development, preview or production (the default). */
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';

const VARIANTS = {
  development: { name: 'Planeside Dev', scheme: 'planeside-dev', applicationId: 'com.planeside.app.dev' },
  preview: {
    name: 'Planeside Preview',
    scheme: 'planeside-preview',
    applicationId: 'com.planeside.app.preview',
  },
  production: { name: 'Planeside', scheme: 'planeside', applicationId: 'com.planeside.app' },
};
const NAVY = '#1e3a5f';

const environment: Record<string, string | undefined> = process.env;
const variantName = environment.APP_VARIANT ?? 'production';
const variant = Object.entries(VARIANTS).find(([name]) => name === variantName)?.[1];
if (!variant)
  throw new Error(`APP_VARIANT must be one of ${Object.keys(VARIANTS).join(', ')}, not "${variantName}"`);

const allowsPlainHttp = variantName === 'development';
// Prebuild and lint tools read this file without an address; index.ts refuses to start without one.
const apiUrl = environment.EXPO_PUBLIC_API_URL;
if (apiUrl !== undefined && !(allowsPlainHttp ? /^https?:\/\// : /^https:\/\//).test(apiUrl)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https URL (http only with APP_VARIANT=development), not "${apiUrl}"`,
  );
}

const androidGoogleMapsApiKey = environment.GOOGLE_MAPS_ANDROID_KEY;

// Paths of the Firebase files. Without them, react-native.config.js leaves Firebase's native code out.
const { GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } = environment;
const hasFirebase = Boolean(GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST);
const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const faceIDPermission = 'Planeside uses Face ID to sign you in without your password.';
const localNetworkPermission = 'Planeside Dev connects to the development server on your network.';

/** expo-notifications prepares for remote push, but the app shows local notifications only. */
function removeRemotePush(baseConfig: ExpoConfig): ExpoConfig {
  const iosConfig = withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withAndroidManifest(iosConfig, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });
}

/** On a device set to Arabic or Hebrew, Android would mirror each route and a diagram's ramp pin. */
function disableRightToLeftLayout(baseConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(baseConfig, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    attributes['android:supportsRtl'] = 'false';
    attributes['tools:replace'] = 'android:supportsRtl';
    return modConfig;
  });
}

const config: ExpoConfig = {
  name: variant.name,
  slug: 'planeside',
  version: '1.0.0',
  scheme: variant.scheme,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: variant.applicationId,
    supportsTablet: true,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowsPlainHttp },
      ...(allowsPlainHttp && { NSLocalNetworkUsageDescription: localNetworkPermission }),
    },
  },
  android: {
    package: variant.applicationId,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.ACCESS_WIFI_STATE',
      // From the dependencies of expo-notifications: remote push, the install referrer and launcher badges.
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      'android.permission.READ_APP_BADGE',
      'com.anddoes.launcher.permission.UPDATE_COUNT',
      'com.htc.launcher.permission.READ_SETTINGS',
      'com.htc.launcher.permission.UPDATE_SHORTCUT',
      'com.huawei.android.launcher.permission.CHANGE_BADGE',
      'com.huawei.android.launcher.permission.READ_SETTINGS',
      'com.huawei.android.launcher.permission.WRITE_SETTINGS',
      'com.majeur.launcher.permission.UPDATE_BADGE',
      'com.oppo.launcher.permission.READ_SETTINGS',
      'com.oppo.launcher.permission.WRITE_SETTINGS',
      'com.sec.android.provider.badge.permission.READ',
      'com.sec.android.provider.badge.permission.WRITE',
      'com.sonyericsson.home.permission.BROADCAST_BADGE',
      'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
      'me.everything.badger.permission.BADGE_COUNT_READ',
      'me.everything.badger.permission.BADGE_COUNT_WRITE',
    ],
  },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey), hasFirebase },
  plugins: [
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission }],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: allowsPlainHttp },
        ios: hasFirebase
          ? { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }
          : {},
      },
    ],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: NAVY }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Planeside uses your location to show the nearest stations.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    '@react-native-community/datetimepicker',
  ],
};

export default disableRightToLeftLayout(removeRemotePush(config));
