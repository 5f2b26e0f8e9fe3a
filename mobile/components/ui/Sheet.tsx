import { Suspense, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH, palette, radius, space, type IconName } from '@/constants';
import { BrandGround } from './BrandGround';
import { SheetPanel } from './deferred';
import { FeedbackOutlet } from './FeedbackProvider';
import { IconBadge } from './IconBadge';
import { NATIVE_DRIVER, useStillness } from './motion';
import { RoundButton } from './RoundButton';
import { Pinned, Unpinned, useLargeText } from './textScale';
import { TitleBlock } from './TitleBlock';

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Keeps it open, such as while a payment is under way. */
  locked?: boolean;
  /** Fixed at the foot: the main button. */
  footer?: ReactNode;
  /** Scrolls when too tall. Mounted only while the sheet shows. */
  children: ReactNode;
}

const SLIDE_MS = 220;
const ON_GRADIENT = { ink: palette.onBrand, ground: palette.glass };

/** The one bottom sheet. Its modal traps focus and answers Escape and Android's back button. */
export function Sheet({
  open,
  onClose,
  title,
  subtitle,
  icon,
  locked,
  footer,
  children,
}: Props): ReactElement | null {
  const [shown, setShown] = useState(open);
  const [opacity] = useState(() => new Animated.Value(0));
  const slideMs = useStillness() ? 1 : SLIDE_MS;
  const large = useLargeText();
  if (open && !shown) setShown(true);

  useEffect(() => {
    if (!shown) return undefined;
    const fade = { toValue: Number(open), duration: slideMs, useNativeDriver: NATIVE_DRIVER };
    Animated.timing(opacity, fade).start();
    const timer = open ? undefined : setTimeout(() => setShown(false), slideMs);
    return () => clearTimeout(timer);
  }, [open, shown, opacity, slideMs]);

  if (!shown) return null;
  const close = (): void => {
    if (!locked) onClose();
  };

  const head = (
    <BrandGround style={styles.head}>
      <View style={styles.grip} />
      <View style={styles.row}>
        {icon && !large && <IconBadge icon={icon} tint={ON_GRADIENT} />}
        <Pinned>
          <TitleBlock look="sheet" title={title} line={subtitle} style={styles.words} />
        </Pinned>
        <RoundButton icon="close" label="Close" disabled={locked} onPress={close} />
      </View>
    </BrandGround>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={close}
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}
      />
      <Unpinned>
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <Suspense>
            <SheetPanel
              {...{ open, slideMs, head }}
              footer={footer && <Pinned>{footer}</Pinned>}
              onDragAway={locked ? undefined : onClose}
            >
              {children}
            </SheetPanel>
          </Suspense>
          <FeedbackOutlet />
        </KeyboardAvoidingView>
      </Unpinned>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  head: {
    gap: space.sm,
    padding: space.md,
    paddingTop: space.sm,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
  },
  grip: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.glassEdge,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs },
  words: { flex: 1 },
});
