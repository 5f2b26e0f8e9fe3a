import { useState, type ReactElement } from 'react';
import { SERVICES, type PublicCaregiver } from '@nearpaw/domain';
import { Banner, Txt } from '@/components/ui';
import { useSavedPets } from '@/hooks/useSavedPets';
import { offersInOrder, searchedQuote } from '@/lib/offerFit';
import { householdOf, type CareNeed } from '@/lib/search';
import { OfferCard } from './OfferCard';

interface Props {
  caregiver: PublicCaregiver;
  need: CareNeed;
}

export function OfferList({ caregiver, need }: Props): ReactElement {
  const { displayName, offers, timeZone } = caregiver;
  const { service } = need;
  const [now] = useState(() => new Date());
  const pets = useSavedPets().data;
  // Until the saved pets are here, a verdict or a total would be about only part of the household.
  const known = pets !== undefined || need.petIds.length === 0;
  const household = known ? householdOf(need, pets ?? []) : [];

  if (offers.length === 0) return <Txt color="muted">No services are listed yet.</Txt>;
  return (
    <>
      {service && !offers.some(({ kind }) => kind === service) && (
        <Banner
          kind="warning"
          message={`${displayName} doesn’t offer ${SERVICES[service].label.toLowerCase()}.`}
        />
      )}
      {offersInOrder(offers, service, household).map((offer) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          household={household}
          searched={offer.kind === service}
          quote={known ? searchedQuote(offer, need, household, timeZone, now) : undefined}
        />
      ))}
    </>
  );
}
