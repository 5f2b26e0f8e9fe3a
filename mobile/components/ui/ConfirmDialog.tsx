import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { palette, radius, space, tones } from '@/constants';
import { Button } from './Button';
import type { Question } from './feedbackContext';
import { IconBadge } from './IconBadge';
import { TitleBlock } from './TitleBlock';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  icon = destructive ? 'alert-outline' : 'help-circle-outline',
  onAnswer,
}: Question & { onAnswer: (agreed: boolean) => void }): ReactElement {
  const decline = (): void => onAnswer(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={decline}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View style={styles.card}>
          <IconBadge icon={icon} tint={destructive ? tones.error : tones.brand} size={56} round />
          <TitleBlock look="centred" title={title} line={message} style={styles.words} />
          <View style={styles.buttons}>
            <Button variant="secondary" label={cancelLabel} onPress={decline} style={styles.half} />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              style={styles.half}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  card: {
    width: '100%',
    maxWidth: 360,
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.xl,
    backgroundColor: palette.card,
  },
  words: { gap: space.sm, maxWidth: '100%' },
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.sm,
  },
  half: { flexGrow: 1, minWidth: '48%', paddingHorizontal: space.sm },
});
