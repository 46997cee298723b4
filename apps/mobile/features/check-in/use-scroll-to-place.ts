import { useRef, useState, type RefCallback, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { isMotionReduced } from '@/components/motion';
import { space } from '@/constants/tokens';

export type PlaceRef = (name: string) => RefCallback<View>;

interface Places {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds all the places. */
  contentRef: RefObject<View | null>;
  placeRef: PlaceRef;
  scrollTo(name: string): void;
}

export function useScrollToPlace(): Places {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [places] = useState(() => new Map<string, View | null>());
  return {
    scrollRef,
    contentRef,
    placeRef: (name) => (view) => void places.set(name, view),
    scrollTo(name) {
      if (!contentRef.current) return;
      places.get(name)?.measureLayout(contentRef.current, (_, top) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, top - space.xl),
          animated: !isMotionReduced(),
        }),
      );
    },
  };
}
