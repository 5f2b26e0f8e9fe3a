import { createContext, use, useRef, useState } from 'react';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { View, type ScrollView } from 'react-native';
import { useStillness } from '@/components/ui';
import { space } from '@/constants';
import type { DraftField } from '@/lib/listing';

type AnchorName = DraftField | 'status';

interface Anchors {
  views: Map<AnchorName, View | null>;
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds all of the anchors. */
  pageRef: RefObject<View | null>;
  scrollTo: (name: AnchorName) => void;
}

export const AnchorViews = createContext<Anchors['views'] | null>(null);

export function useAnchors(): Anchors {
  const [views] = useState<Anchors['views']>(() => new Map());
  const scrollRef = useRef<ScrollView>(null);
  const pageRef = useRef<View>(null);
  const animated = !useStillness();
  const scrollTo = (name: AnchorName): void => {
    if (!pageRef.current) return;
    views
      .get(name)
      ?.measureLayout(pageRef.current, (_, y) => scrollRef.current?.scrollTo({ y, animated }));
  };
  return { views, scrollRef, pageRef, scrollTo };
}

/** A place in the form that can be scrolled to. */
export function Anchor({
  name,
  children,
}: {
  name: AnchorName;
  children: ReactNode;
}): ReactElement {
  const views = use(AnchorViews);
  return (
    <View ref={(view) => void views?.set(name, view)} collapsable={false} style={{ gap: space.sm }}>
      {children}
    </View>
  );
}
