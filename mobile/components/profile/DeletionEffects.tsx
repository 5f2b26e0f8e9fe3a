import type { ReactElement } from 'react';
import type { DeletionOutlook } from '@nearpaw/domain';
import { RowCard, Section } from '@/components/ui';
import { tones } from '@/constants';
import { countOf, listText } from '@/lib/search';

function requestsText({ owner, caregiver }: DeletionOutlook['requests']): string {
  const which = [
    owner > 0 && `${countOf(owner, 'request')} that you sent`,
    caregiver > 0 && `${countOf(caregiver, 'request')} waiting for your answer`,
  ].filter((part) => part !== false);
  return `${listText(which)}. Card holds are released, and the other side is told.`;
}

export function DeletionEffects({ requests }: Pick<DeletionOutlook, 'requests'>): ReactElement {
  return (
    <Section title="What happens">
      {requests.owner + requests.caregiver > 0 && (
        <RowCard
          icon="calendar-remove"
          tint={tones.waiting}
          title="Open requests are cancelled"
          subtitle={requestsText(requests)}
        />
      )}
      <RowCard
        icon="trash-can-outline"
        tint={tones.error}
        title="Your data is erased"
        subtitle="Your name, city, photos, pets, notes, messages and listing, in both roles."
      />
      <RowCard
        icon="wallet-outline"
        title="Earnings are still paid"
        subtitle="Records of payments stay, without your name."
      />
      <RowCard
        icon="star-outline"
        tint={tones.neutral}
        title="Your reviews stay"
        subtitle="They are shown as written by “Former user”."
      />
    </Section>
  );
}
