// Adds the build's server address to app.json. Without one, the app has no backup and no updates.
export default function addServerUrl({ config }) {
  const serverUrl = process.env.LUGTONE_SERVER_URL?.trim().replace(/\/+$/, '');
  if (!serverUrl) return config;
  if (!/^https?:\/\/\S+$/.test(serverUrl)) {
    throw new Error(`LUGTONE_SERVER_URL must be an http or https URL, got "${serverUrl}"`);
  }
  return { ...config, extra: { ...config.extra, serverUrl } };
}
