import { createContext, useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

type Measurable = Pick<View, 'measureLayout'>;

/** Keeps the label and the section title above a revealed field in view. */
const TOP_OFFSET = 80;

/** Scrolls a descendant of the nearest scrolling screen or dialog into view. */
export const ScrollToViewContext = createContext<(view: Measurable) => void>(() => {});

/** `contentRef` goes on the only child of the scroll view. */
export function useScrollToView<Scroll extends Pick<ScrollView, 'scrollTo'>>() {
  const scrollRef = useRef<Scroll>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: Measurable) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - TOP_OFFSET) }),
    );
  }, []);

  return { scrollRef, contentRef, scrollToView };
}
