/** Set when the phone app is built. The web app talks to the server that served it. */
export function serverAddress(): string {
  return process.env.EXPO_OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000');
}
