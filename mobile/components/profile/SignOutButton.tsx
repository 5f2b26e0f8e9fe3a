import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, useConfirm } from '@/components/ui';
import { hasUnsavedListing } from '@/hooks/useListingForm';
import { useSignOut, useUnsentCount } from '@/hooks/useSession';
import { countOf, listText } from '@/lib/search';

export function SignOutButton(): ReactElement {
  const cache = useQueryClient();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const unsent = useUnsentCount();

  async function leave(): Promise<void> {
    const losses = [
      unsent > 0 && countOf(unsent, 'unsent message'),
      hasUnsavedListing(cache) && 'your listing’s unsaved changes',
    ].filter((loss) => loss !== false);
    const agreed =
      losses.length === 0 ||
      (await confirm({
        title: `Lose ${listText(losses)}?`,
        message: 'Signing out clears what has not been sent or saved yet.',
        cancelLabel: 'Stay',
        confirmLabel: 'Sign out anyway',
        icon: 'logout',
        destructive: true,
      }));
    if (agreed) signOut.mutate();
  }

  return (
    <Button
      variant="caution"
      icon="logout"
      label="Sign out"
      busy={signOut.isPending}
      onPress={() => void leave()}
    />
  );
}
