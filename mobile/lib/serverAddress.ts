import Constants from 'expo-constants';

const USUAL_PORT = '3000';

/** `NEARPAW_API_URL` as set for the build, else the computer that serves the development bundle. */
export function serverAddress(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  const { apiUrl, apiPort }: { apiUrl?: string; apiPort?: string } = extra ?? {};
  if (apiUrl) return apiUrl.trim().replace(/\/+$/, '');
  if (!hostUri) throw new Error('This build has no server address. Set NEARPAW_API_URL.');
  return `http://${new URL(`http://${hostUri}`).hostname}:${apiPort || USUAL_PORT}`;
}
