import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 3000;

/** `NEARPAW_API_URL` as set for the build, else the computer that serves the development bundle. */
export function serverAddress(): string {
  const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof configured === 'string' && configured) return configured.replace(/\/+$/, '');
  const bundler = Constants.expoConfig?.hostUri;
  if (!bundler) throw new Error('This build has no server address. Set NEARPAW_API_URL.');
  return `http://${new URL(`http://${bundler}`).hostname}:${DEVELOPMENT_PORT}`;
}
