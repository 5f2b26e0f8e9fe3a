import type { ReactElement } from 'react';
import type { PublicCaregiver } from '@nearpaw/domain';
import { Avatar, HeroCard, StatusPill } from '@/components/ui';
import { countOf } from '@/lib/search';

export function CaregiverHero({ caregiver }: { caregiver: PublicCaregiver }): ReactElement {
  const { displayName, ratingAvg, ratingCount, experienceYears, offers } = caregiver;
  // Every service may be narrower than the profile's own limit.
  const limits = offers.length > 0 ? offers : [caregiver];
  const heaviestKg = Math.max(...limits.map(({ maxWeightKg }) => maxWeightKg));
  return (
    <HeroCard
      title={displayName}
      subtitle={caregiver.areaLabel}
      left={<Avatar name={displayName} uri={caregiver.avatarUrl} size={56} ringed />}
      right={caregiver.sample && <StatusPill label="Sample" tone="waiting" />}
      stats={[
        ratingCount > 0
          ? { icon: 'star', value: ratingAvg.toFixed(1), label: countOf(ratingCount, 'review') }
          : { value: 'New', label: 'No rating yet' },
        {
          value: experienceYears > 0 ? countOf(experienceYears, 'year') : '< 1 year',
          label: 'Experience',
        },
        { value: `${heaviestKg} kg`, label: 'Weight limit' },
      ]}
    />
  );
}
