import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, shadow, space } from '@/constants';
import { OfflineBanner } from './offline';
import { Pinned } from './textScale';

interface Props {
  /** Fixed above the content. It keeps itself clear of the status bar. */
  header?: ReactNode;
  /** Fixed below the content, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a list; it then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => void;
  refreshing?: boolean;
  /** What the Offline banner says here. */
  offlineNote?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const READ_ONLY = 'Only saved data shows. Changes need a connection.';

export function Screen({
  header,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  refreshing = false,
  offlineNote = READ_ONLY,
  contentStyle,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const bottom = aboveTabs ? space.md : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for that slides under it.
      keyboardVerticalOffset={footer && !aboveTabs ? -insets.bottom : 0}
      style={[styles.page, !header && { paddingTop: insets.top }]}
    >
      {header}
      <Pinned>
        <OfflineBanner message={offlineNote} style={styles.offline} />
      </Pinned>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && <RefreshControl {...{ refreshing, onRefresh }} tintColor={palette.brand} />
          }
          contentContainerStyle={[
            styles.content,
            { paddingBottom: space.lg + (footer ? 0 : bottom) },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: space.md + bottom }]}>
          <Pinned>{footer}</Pinned>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  offline: { marginHorizontal: space.md, marginTop: space.sm },
  content: { flexGrow: 1, padding: space.md, gap: space.md },
  footer: {
    padding: space.md,
    gap: space.sm,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.card,
    ...shadow.bar,
  },
});
