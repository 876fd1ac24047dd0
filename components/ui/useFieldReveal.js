import { createContext, useCallback, useRef } from 'react';

import { SPACE } from '../../lib/design/dimensions.js';

/** Holds the `revealField(fieldRef)` of the surrounding `ScrollContent`, or null outside one. */
export const FieldRevealContext = createContext(null);

/** Returns the refs and handlers for a scroll view and its content, and `revealField`, which scrolls a field into view. */
export function useFieldReveal() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const isRevealPendingRef = useRef(false);

  // Errors that appear together report in layout order, so the first call of a frame is the topmost field.
  const revealField = useCallback((fieldRef) => {
    if (isRevealPendingRef.current) {
      return;
    }
    isRevealPendingRef.current = true;
    requestAnimationFrame(() => {
      isRevealPendingRef.current = false;
      fieldRef.current?.measureLayout(contentRef.current, (left, top, width, height) => {
        const viewport = viewportRef.current;
        if (top < viewport.offset || top + height > viewport.offset + viewport.height) {
          scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACE.md) });
        }
      });
    });
  }, []);

  function trackOffset(event) {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
  }

  function trackHeight(event) {
    viewportRef.current.height = event.nativeEvent.layout.height;
  }

  return { revealField, contentRef, scrollRef, trackOffset, trackHeight };
}
