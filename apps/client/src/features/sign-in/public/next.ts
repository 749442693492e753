import { useLocalSearchParams } from 'expo-router';

export function withNext(path: string, next: string): string {
  return next === '/' ? path : `${path}?next=${encodeURIComponent(next)}`;
}

/** The screen that she was on her way to. It can only be one of this app's. */
export function useNext(): string {
  const { next } = useLocalSearchParams();
  return typeof next === 'string' && /^\/\w/.test(next) ? next : '/';
}
