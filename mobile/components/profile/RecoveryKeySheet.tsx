import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Banner, Button, Card, Sheet, Txt, useToasts } from '@/components/ui';

const LINES = /.{16}/g;
const GROUPS = /.{4}/g;

/** Four lines of four groups. Sign-in takes the key back with its spaces. */
const grouped = (key: string): string =>
  (key.match(LINES) ?? []).map((line) => line.match(GROUPS)?.join(' ')).join('\n');

/** Mounted only while the sheet shows, so the key is hidden again each time. */
function KeyCard({ recoveryKey }: { recoveryKey: string }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <Card>
      <Txt
        testID="recovery-key"
        variant="heading"
        color={shown ? 'text' : 'muted'}
        center
        selectable={shown}
        aria-hidden={!shown}
        style={styles.key}
      >
        {grouped(shown ? recoveryKey : recoveryKey.replace(/./g, '•'))}
      </Txt>
      <Button
        compact
        variant="quiet"
        icon={shown ? 'eye-off-outline' : 'eye-outline'}
        label={shown ? 'Hide key' : 'Show key'}
        onPress={() => setShown(!shown)}
      />
    </Card>
  );
}

interface Props {
  recoveryKey: string;
  open: boolean;
  onClose: () => void;
}

export function RecoveryKeySheet({ recoveryKey, open, onClose }: Props): ReactElement {
  const toasts = useToasts();

  async function copy(): Promise<void> {
    const copied = await setStringAsync(recoveryKey).catch(() => false);
    if (copied) toasts.success('Key copied');
    else toasts.error('The key could not be copied. Show it and write it down.');
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      icon="lock-outline"
      title="Recovery key"
      footer={<Button icon="content-copy" label="Copy key" onPress={() => void copy()} />}
    >
      <Txt>
        This key is the only way into your account from a new phone or browser. Save it somewhere
        safe, then choose “I have a recovery key” at sign-in.
      </Txt>
      <KeyCard recoveryKey={recoveryKey} />
      <Banner kind="warning" message="Keep it secret. Anyone who has it can use your account." />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  key: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
