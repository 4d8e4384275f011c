import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsCovered } from './BehindLock';
import { Text } from './Text';

/** Text that a screen reader says as it appears or changes. A phone's Text ignores `aria-live`. */
export function SpokenText(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  const words = props.children;
  const isCovered = useIsCovered();
  useEffect(() => {
    if (!isCovered) AccessibilityInfo.announceForAccessibility(words);
  }, [words, isCovered]);
  return <Text {...props} />;
}
