import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from '@/components/ui';

/**
 * Asks before a screen with unsaved input is left. Call the returned function once the input is
 * saved, just before navigating away.
 */
export function useDiscardGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const agreed =
      released.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        cancelLabel: 'Keep editing',
        confirmLabel: 'Discard',
        destructive: true,
      }));
    if (agreed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);

  return () => {
    released.current = true;
  };
}
