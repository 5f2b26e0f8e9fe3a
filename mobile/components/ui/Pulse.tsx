import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { PULSE, useStillness } from './motion';

export function Pulse({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const still = useStillness();
  useEffect(() => {
    if (still) return undefined;
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE.ms,
        isInteraction: false,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([fade(PULSE.opacity), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  return <Animated.View style={[{ opacity }, style]} />;
}
