import { createContext, useCallback, useRef } from 'react';

import { SIZES } from '../../styles/tokens';

// Keeps the label above an input visible.
const TOP_MARGIN = SIZES.touchTarget;

/** The `scrollToView` of the enclosing Screen or Sheet. */
export const ScrollToViewContext = createContext(() => {});

/** `scrollToView(view)` scrolls a descendant of the ScrollView that has `scrollRef` to its top. */
export function useScrollToView() {
  const scrollRef = useRef(null);
  const scrollToView = useCallback((view) => {
    view?.measureLayout(scrollRef.current.getInnerViewRef(), (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(y - TOP_MARGIN, 0) }),
    );
  }, []);
  return { scrollRef, scrollToView };
}
