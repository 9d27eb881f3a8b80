import type { ExpoConfig } from 'expo/config';

const { BUNDLE_ID, API_URL, EAS_PROJECT_ID } = process.env;
if (!BUNDLE_ID || !API_URL?.startsWith('https://')) {
  throw new Error(
    "Set BUNDLE_ID to the app's bundle identifier, and API_URL to the server's https:// address.",
  );
}

const NAME = 'Daily Play';
const LOCALES = ['en', 'pl', 'uk', 'de', 'es', 'fr', 'it', 'ro'];

/** The reasons that React Native and the Expo modules declare in their own manifests. */
const ACCESSED_APIS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};
const COLLECTED_DATA = ['UserID', 'EmailAddress', 'Name', 'Health', 'PurchaseHistory', 'OtherUserContent'];

const config: ExpoConfig = {
  name: NAME,
  slug: 'daily-play',
  scheme: 'dailyplay',
  version: '0.1.0',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  icon: './assets/icon.png',
  // Each gets an .lproj folder, from which the App Store lists the app's languages.
  locales: Object.fromEntries(LOCALES.map((locale) => [locale, { ios: { CFBundleDisplayName: NAME } }])),
  ios: {
    bundleIdentifier: BUNDLE_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_APIS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    'expo-iap',
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: { ios: LOCALES } }],
    [
      'expo-font',
      {
        fonts: ['500Medium', '800ExtraBold'].map(
          (weight) => `../node_modules/@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`,
        ),
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: '#FBF7F1',
        dark: { backgroundColor: '#191715' },
      },
    ],
  ],
  extra: { apiUrl: API_URL, eas: { projectId: EAS_PROJECT_ID } },
};

export default config;
