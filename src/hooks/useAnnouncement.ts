import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `words` when they change. On phones the role "alert" says nothing. */
export const useAnnouncement = (words: string | null | undefined): void =>
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
