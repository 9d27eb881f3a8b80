import { getDefaultConfig } from 'expo/metro-config.js';

/** Expo's defaults, with each module run when it is first used and not at launch. */
export function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}
