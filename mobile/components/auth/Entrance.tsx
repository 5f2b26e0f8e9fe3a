import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, space } from '@/constants';
import { pageTitle } from '@/lib/pageTitle';

interface Props {
  /** For the browser's tab. */
  title?: string;
  children: ReactNode;
}

/** The cream ground of the screens that come before Home. */
export function Entrance({ title, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (Platform.OS === 'web') document.title = pageTitle(title);
  }, [title]);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.ground, { paddingTop: top }]}>
      <StatusBar style="dark" />
      <View style={styles.circles}>
        <View style={[styles.circle, styles.green]} />
        <View style={[styles.circle, styles.orange]} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: space.md + bottom }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: palette.cream },
  circles: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill },
  green: { width: 340, top: -130, right: -120, backgroundColor: palette.brandTint },
  orange: { width: 300, bottom: -130, left: -140, backgroundColor: palette.peach, opacity: 0.6 },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
});
