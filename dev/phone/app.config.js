// The installed build's identity, by which Expo's CLI opens it, and what the app reads at run time.
import { createRequire } from 'node:module';
import addServerUrl from 'lugtone-mobile/app.config.js';

const appJson = createRequire(import.meta.url)('lugtone-mobile/app.json');

export default function createConfig() {
  const { name, slug, scheme, version, platforms, experiments, android, ios } = appJson.expo;
  const config = {
    name,
    slug,
    scheme,
    version,
    platforms,
    experiments,
    android: { package: android.package },
    ios: { bundleIdentifier: ios.bundleIdentifier },
  };
  return addServerUrl({ config });
}
