import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, space } from '@/constants';

export interface PanelProps {
  open: boolean;
  slideMs: number;
  /** Left out while the sheet must stay. */
  onDragAway?: () => void;
  head: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

// The library takes its handle as a component, and remounts it whenever that changes.
const HeadContext = createContext<ReactNode>(null);
const Handle = (): ReactNode => use(HeadContext);

/** The sliding part of a sheet: as tall as its content, and dragged by its head. */
export function SheetPanel({
  open,
  slideMs,
  onDragAway,
  head,
  footer,
  children,
}: PanelProps): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState(useWindowDimensions().height);
  const [headHeight, setHeadHeight] = useState(0);
  const [draggedAway, setDraggedAway] = useState(0);

  // Also brings the panel back when its owner answers a drag by keeping it open.
  useEffect(() => {
    if (open) sheet.current?.snapToIndex(0);
    else sheet.current?.close();
  }, [open, draggedAway]);

  return (
    <GestureHandlerRootView
      pointerEvents="box-none"
      style={styles.room}
      onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
    >
      <HeadContext
        value={
          <View onLayout={(event) => setHeadHeight(event.nativeEvent.layout.height)}>{head}</View>
        }
      >
        <BottomSheet
          ref={sheet}
          detached
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={{ duration: slideMs }}
          backgroundComponent={null}
          handleComponent={Handle}
          enableOverDrag={false}
          enableContentPanningGesture={false}
          enablePanDownToClose={onDragAway !== undefined}
          onClose={() => {
            if (!open) return;
            onDragAway?.();
            setDraggedAway((times) => times + 1);
          }}
          style={styles.panel}
        >
          <BottomSheetView>
            <View
              style={{
                maxHeight: room - headHeight - insets.top - space.md,
                paddingBottom: insets.bottom,
              }}
            >
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {children}
              </ScrollView>
              {footer ? <View style={styles.foot}>{footer}</View> : null}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </HeadContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // A browser scrolls even a hidden overflow to show a focused control, which would shift the panel
  // while it slides in. So the library's own clipping is off (`detached`), and this clips.
  room: { flex: 1, overflow: (Platform.OS === 'web' ? 'clip' : 'hidden') as 'hidden' },
  panel: {
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: palette.sheet,
  },
  body: { padding: space.md, gap: space.md },
  foot: { padding: space.md, gap: space.sm, borderTopWidth: 1, borderTopColor: palette.line },
});
