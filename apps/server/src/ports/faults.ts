/** An error in words that are safe to log and store. Mail servers and databases quote what they were given. */
export function describeFault(error: unknown): string {
  if (!(error instanceof Error)) return 'Unknown fault';
  if ('sqlMessage' in error && 'code' in error) return `The database answered ${error.code}`;
  return error.message
    .slice(0, 2000)
    .replace(/\w+:\/\/\S+/g, '[link]')
    .replace(/\S+@\S+/g, '[address]')
    .replace(/Expo(nent)?PushToken\[[^\]]*\]/g, '[device]')
    .slice(0, 400);
}
