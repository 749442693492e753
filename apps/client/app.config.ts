import type { ExpoConfig } from 'expo/config';

const fonts = [
  { weight: 400, name: '400Regular' },
  { weight: 600, name: '600SemiBold' },
  { weight: 800, name: '800ExtraBold' },
].map(({ weight, name }) => ({
  weight,
  path: `../../node_modules/@expo-google-fonts/public-sans/${name}/PublicSans_${name}.ttf`,
}));

const config: ExpoConfig = {
  name: 'Financial Literacy Program',
  slug: 'finlit',
  scheme: 'finlit',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.example.finlit', supportsTablet: true },
  android: { package: 'org.example.finlit' },
  web: { output: 'single' },
  experiments: { chunking: { mode: 'granular' } },
  plugins: [
    'expo-router',
    'expo-secure-store',
    'expo-notifications',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    [
      'expo-font',
      {
        ios: { fonts: fonts.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Public Sans', fontDefinitions: fonts }] },
      },
    ],
  ],
};

export default config;
