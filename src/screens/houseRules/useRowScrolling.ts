import { useRef, type ComponentProps, type RefObject } from 'react';
import type { ScrollView, ScrollViewInstance, ViewInstance } from 'react-native';
import { useIsMotionReduced } from '../../ui/ReducedMotionContext';

export interface RowTracker {
  registerRow: (path: string, row: ViewInstance | null) => void;
  /** Centres the row at `path`, now and whenever the keyboard resizes the scroll view. */
  trackRow: (path: string) => void;
  /** Does nothing when another row has been tracked since. */
  untrackRow: (path: string) => void;
}

interface RowScrolling {
  scrollViewProps: ComponentProps<typeof ScrollView>;
  /** For the view that contains every row. */
  contentRef: RefObject<ViewInstance | null>;
  rowTracker: RowTracker;
}

/** Keeps one row of a long form visible above the keyboard. */
export function useRowScrolling(): RowScrolling {
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const rowsByPathRef = useRef(new Map<string, ViewInstance | null>());
  const trackedPathRef = useRef<string>(null);
  const viewportHeightRef = useRef(0);

  function scrollToRow(path: string | null) {
    if (path === null || contentRef.current === null) return;
    rowsByPathRef.current.get(path)?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const spaceAboveRow = Math.max(0, (viewportHeightRef.current - height) / 2);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spaceAboveRow), animated: !isMotionReduced });
    });
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout({ nativeEvent }) {
        viewportHeightRef.current = nativeEvent.layout.height;
        scrollToRow(trackedPathRef.current);
      },
    },
    contentRef,
    rowTracker: {
      registerRow: (path, row) => void rowsByPathRef.current.set(path, row),
      trackRow(path) {
        trackedPathRef.current = path;
        scrollToRow(path);
      },
      untrackRow(path) {
        if (trackedPathRef.current === path) trackedPathRef.current = null;
      },
    },
  };
}
