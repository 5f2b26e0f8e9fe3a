import { useRef, useState, type KeyboardEvent, type MouseEvent, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { domStyle } from './domStyle';
import { PRESSED, useStillness } from './motion';
import type { SinkingProps } from './SinkingPressable';

/** Keeps a row still under a finger that is about to scroll. */
const SINK_AFTER_MS = 50;

/**
 * A bare element that sinks in CSS. In a browser, `Animated` renders again for every frame, and
 * `Pressable` for every hover, focus and blur.
 */
export function SinkingPressable(props: SinkingProps): ReactElement {
  const { accessibilityHint: _phoneOnly, ...webProps } = props;
  const { role, disabled, onPress, onPressIn, style, testID, ...rest } = webProps;
  const [held, setHeld] = useState(false);
  const down = useStillness() ? styles.faded : styles.sunk;
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const letGo = (): void => {
    clearTimeout(timer.current);
    setHeld(false);
  };
  const hold = (): void => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(true), SINK_AFTER_MS);
    if (!disabled) onPressIn?.();
  };

  const click = (event: MouseEvent): void => {
    event.stopPropagation();
    onPress();
  };
  const pressByKey = (event: KeyboardEvent): void => {
    if (event.key !== 'Enter' && (event.key !== ' ' || role === 'link')) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) onPress();
  };

  const shared = {
    ...rest,
    ...domStyle('lean-view', [styles.eased, !disabled && [styles.live, held && down], style]),
    role,
    tabIndex: disabled ? -1 : 0,
    'aria-disabled': disabled || undefined,
    'data-testid': testID,
    onClick: click,
    onPointerDown: hold,
    onPointerUp: letGo,
    // Also follows a touch that turns into a scroll.
    onPointerLeave: letGo,
  };
  if (disabled && held) setHeld(false);
  return role === 'button' ? (
    <button {...shared} type="button" disabled={disabled} />
  ) : (
    <div {...shared} onKeyDown={pressByKey} />
  );
}

const styles = StyleSheet.create({
  eased: { transitionProperty: 'transform', transitionDuration: '100ms' } as ViewStyle,
  live: { cursor: 'pointer', touchAction: 'manipulation', userSelect: 'none' } as ViewStyle,
  sunk: { transform: [{ scale: PRESSED.scale }] },
  faded: { opacity: PRESSED.opacity },
});
