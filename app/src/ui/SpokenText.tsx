import type { ComponentProps, ReactNode } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Text that a screen reader says as it appears or changes. A phone's Text ignores `aria-live`. */
export function SpokenText(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  useAnnouncement(props.children);
  return <Text {...props} />;
}
