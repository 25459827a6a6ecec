import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
} from 'expo/config-plugins';
import { version } from './package.json';

const TEAL = '#1c4b4f';

const PHOTOS_REASON =
  'Album Cleanup looks through your photos for duplicates and large files. Nothing leaves this device.';

/** Libraries and the Android template ask for these; nothing here uses them. */
const BLOCKED = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_WIFI_STATE',
  'READ_MEDIA_AUDIO',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

/** Android's AsyncStorage stops at 6 MB, which would read as a full disk. */
const withRoomForProjects = (config: ExpoConfig): ExpoConfig =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return gradle;
  });

const withPrivateManifest = (config: ExpoConfig): ExpoConfig =>
  withAndroidManifest(config, (manifest) => {
    const { addMetaDataItemToMainApplication: add, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(manifest.modResults);
    // Android's WebView would send Google usage figures, and check each address with it.
    add(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    add(application, 'android.webkit.WebView.EnableSafeBrowsing', 'false');
    // Or else any library whose own manifest allows backups stops the build.
    application.$['tools:replace'] = 'android:allowBackup';
    return manifest;
  });

export default (): ExpoConfig => {
  // A development build installs beside the released app, with its own projects.
  const development = process.env.APP_VARIANT === 'development';
  const id = `app.longimagestitcher${development ? '.dev' : ''}`;

  const config = withRoomForProjects({
    name: `Long Image Stitcher${development ? ' Dev' : ''}`,
    slug: 'long-image-stitcher',
    scheme: development ? 'longimage-dev' : 'longimage',
    version,
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: id,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: id,
      // A backup would carry unredacted images off the device.
      allowBackup: false,
      blockedPermissions: BLOCKED,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: TEAL,
      },
    },
    web: {
      bundler: 'metro',
      output: 'single',
      favicon: './assets/favicon.png',
    },
    plugins: [
      'expo-router',
      ['expo-dev-client', { addGeneratedScheme: development }],
      [
        'expo-build-properties',
        {
          ios: { enableSceneSupport: true },
          // The video compressor's MP3 encoder is left out of the app: see patches/.
          android: {
            extraProguardRules: '-dontwarn com.naman14.androidlame.**',
          },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 160,
          backgroundColor: '#ffffff',
          dark: { backgroundColor: '#111111' },
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: PHOTOS_REASON,
          cameraPermission:
            'Text Extract takes a photo to read the text in it, on this device.',
          microphonePermission: false,
        },
      ],
      [
        'expo-media-library',
        {
          photosPermission: PHOTOS_REASON,
          savePhotosPermission: 'Saves the images that you export to Photos.',
          granularPermissions: ['photo', 'video'],
          preventAutomaticLimitedAccessAlert: true,
        },
      ],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
  });
  return withPrivateManifest(config);
};
