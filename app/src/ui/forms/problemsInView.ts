import { createContext, useContext, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Leaves the label and the control that a message is about in sight above it. */
const ROOM_ABOVE = 150;

/** The messages that the form around them is showing. */
export const ShownProblems = createContext<Set<View> | undefined>(undefined);

/** The ref for a message, by which its form finds it. */
export function useShownProblem(): RefObject<View | null> {
  const problems = useContext(ShownProblems);
  const ref = useRef<View>(null);

  useEffect(() => {
    const view = ref.current;
    if (!problems || !view) return;
    problems.add(view);
    return () => void problems.delete(view);
  }, [problems]);
  return ref;
}

interface ScrollingForm {
  problems: Set<View>;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
}

/** Focus brings only a text input into view. This does so for any field. */
export function useScrollToFirstProblem(hasFailed: boolean): ScrollingForm {
  const [problems] = useState(() => new Set<View>());
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const content = contentRef.current;
    if (!hasFailed || !content || problems.size === 0) return;
    void Promise.all([...problems].map((problem) => topOf(problem, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(Math.min(...tops) - ROOM_ABOVE, 0) }),
    );
  }, [hasFailed, problems]);
  return { problems, scrollRef, contentRef };
}

function topOf(view: View, content: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(content, (_left, top) => resolve(top)));
}
