import { router, useIsFocused, useNavigation, usePreventRemove, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { holdUnsaved, leave } from '../unsaved';

/**
 * Asks before she leaves an unsaved form. Links ask through `leave`, and the router stops Back and a reload.
 * Gives a function that throws the form's changes away, so that she can leave unasked.
 */
export function useLeaveGuard(isUnsaved: boolean, reset: () => void): () => void {
  const allowRemoval = usePreventRemove(isUnsaved, ({ repeat }) => void leave(repeat));
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  const href = useUnstableGlobalHref();
  const ownHref = useRef(href).current;

  function discard(): void {
    if (isUnsaved) allowRemoval();
    reset();
  }
  const discardLatest = useEffectEvent(discard);
  const comeBack = useEffectEvent(() =>
    navigation.getState()?.type === 'tab' ? router.navigate(ownHref) : router.dismissTo(ownHref),
  );

  useEffect(() => {
    if (!isUnsaved) return;
    const release = holdUnsaved(() => discardLatest());
    // Forward, Back between tabs and a tapped notification cannot be stopped. They leave the form waiting underneath.
    if (!isFocused) void leave(release, () => comeBack());
    return release;
  }, [isUnsaved, isFocused]);
  return discard;
}
