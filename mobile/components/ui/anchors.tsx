import { createContext, use, useRef, useState } from 'react';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { View, type ScrollView } from 'react-native';
import { space } from '@/constants';
import { useStillness } from './motion';

type Views = Map<string, View | null>;

interface Anchors<Name> {
  views: Views;
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds all of the anchors. */
  pageRef: RefObject<View | null>;
  scrollTo: (name: Name) => void;
}

export const AnchorViews = createContext<Views | null>(null);

export function useAnchors<Name extends string>(): Anchors<Name> {
  const [views] = useState<Views>(() => new Map());
  const scrollRef = useRef<ScrollView>(null);
  const pageRef = useRef<View>(null);
  const animated = !useStillness();
  const scrollTo = (name: Name): void => {
    if (!pageRef.current) return;
    views
      .get(name)
      ?.measureLayout(pageRef.current, (_, y) => scrollRef.current?.scrollTo({ y, animated }));
  };
  return { views, scrollRef, pageRef, scrollTo };
}

/** A place in a form that can be scrolled to. */
export function FormAnchor<Name extends string>({
  name,
  children,
}: {
  name: Name;
  children: ReactNode;
}): ReactElement {
  const views = use(AnchorViews);
  return (
    <View ref={(view) => void views?.set(name, view)} collapsable={false} style={{ gap: space.sm }}>
      {children}
    </View>
  );
}
