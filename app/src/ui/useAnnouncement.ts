import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsCovered } from './BehindLock';

/** Has a screen reader say the words whenever they change, though not from behind the lock. */
export function useAnnouncement(words: string | undefined): void {
  const isCovered = useIsCovered();
  useEffect(() => {
    if (words && !isCovered) AccessibilityInfo.announceForAccessibility(words);
  }, [words, isCovered]);
}
