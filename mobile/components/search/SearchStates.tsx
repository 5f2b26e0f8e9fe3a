import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bone, Card, Notice } from '@/components/ui';
import { radius, space } from '@/constants';
import { isUnreachable } from '@/lib/api';
import { HIT_PHOTO_SIZE } from './HitCard';

export function ResultBones({ count = 4 }: { count?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading caregivers" style={styles.cards}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Bone width={HIT_PHOTO_SIZE} height={HIT_PHOTO_SIZE} rounding={radius.md} />
          <View style={styles.lines}>
            <Bone width="55%" />
            <Bone width="75%" height={10} />
            <Bone width="40%" />
          </View>
        </Card>
      ))}
    </View>
  );
}

export function LoadFailed({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const offline = isUnreachable(error);
  return (
    <Notice
      low
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={offline ? 'waiting' : 'error'}
      title={offline ? 'No connection' : 'That search didn’t work'}
      message={error.message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm, paddingHorizontal: space.md },
  card: { flexDirection: 'row', gap: space.sm + space.xs, padding: space.sm },
  lines: { flex: 1, justifyContent: 'space-evenly' },
});
