import type { ReactElement } from 'react';
import { SERVICES, UNIT_NOUN, moneyText, readPriceCents, type ServiceKind } from '@nearpaw/domain';
import { Card, Field, Toggle } from '@/components/ui';
import { serviceLook, space } from '@/constants';
import type { ListingForm } from '@/hooks/useListingForm';
import { offerPetTypes, type OfferDraft } from '@/lib/listing';
import { Anchor } from './anchors';
import { PetKindChips } from './PetKindChips';
import { WeightLimit } from './WeightLimit';

interface Props {
  kind: ServiceKind;
  form: ListingForm;
}

/** Reads the price back, so that a slip of the decimal point shows before it is saved. */
function priceHint(offer: OfferDraft, currency: string | undefined, noun: string): string {
  const price = currency ? readPriceCents(offer.price, currency) : undefined;
  if (currency && price?.ok) {
    return `You earn ${moneyText(price.value, currency)} per pet, per ${noun}.`;
  }
  return offer.formerPrice ? `It was ${offer.formerPrice}.` : `For one pet, per ${noun}.`;
}

export function OfferEditor({ kind, form }: Props): ReactElement {
  const { label, means, unit } = SERVICES[kind];
  const { currency, offers } = form.values;
  const offer = offers[kind];
  return (
    <Card role="group" aria-label={`${label} service`} style={{ gap: space.md }}>
      <Toggle
        {...serviceLook[kind]}
        label={label}
        hint={means.replace('the caregiver’s', 'your')}
        value={offer.offered}
        onChange={(offered) => form.editOffer(kind, { offered })}
      />
      {offer.offered && (
        <>
          <Anchor name={`${kind}.priceCents`}>
            <Field
              label={`${label} price`}
              inputMode="decimal"
              right={currency && `${currency} / ${UNIT_NOUN[unit]}`}
              hint={priceHint(offer, currency, UNIT_NOUN[unit])}
              value={offer.price}
              error={form.errors[`${kind}.priceCents`]}
              onChangeText={(price) => form.editOffer(kind, { price })}
            />
          </Anchor>
          <Toggle
            label="Only some pets"
            hint="Fewer types or a lower weight for this service"
            value={offer.narrowed}
            onChange={(narrowed) => form.editOffer(kind, { narrowed })}
          />
          {offer.narrowed && <OfferLimits kind={kind} form={form} />}
        </>
      )}
    </Card>
  );
}

function OfferLimits({ kind, form }: Props): ReactElement {
  const { petTypes: listed, offers } = form.values;
  const service = SERVICES[kind].label.toLowerCase();
  return (
    <>
      <Anchor name={`${kind}.petTypes`}>
        <PetKindChips
          label={`Pets for ${service}`}
          hint={listed.length === 0 ? 'First choose the pets you take, above.' : undefined}
          options={listed}
          value={offerPetTypes(offers[kind], listed)}
          error={form.errors[`${kind}.petTypes`]}
          onChange={(petTypes) => form.editOffer(kind, { petTypes })}
        />
      </Anchor>
      <Anchor name={`${kind}.maxWeightKg`}>
        <WeightLimit
          label={`Heaviest pet for ${service}`}
          placeholder="Same as above"
          value={offers[kind].maxWeightKg}
          error={form.errors[`${kind}.maxWeightKg`]}
          onChangeText={(maxWeightKg) => form.editOffer(kind, { maxWeightKg })}
        />
      </Anchor>
    </>
  );
}
