import { useState, type ReactElement } from 'react';
import { SERVICE_KINDS } from '@nearpaw/domain';
import { Banner, GroupHeading, RowCard } from '@/components/ui';
import type { ListingForm } from '@/hooks/useListingForm';
import { Anchor } from './anchors';
import { CurrencySheet } from './CurrencySheet';
import { OfferEditor } from './OfferEditor';

function currencyLine(currency: string | undefined, local: string | undefined): string {
  if (!currency) return 'Follows your area, or choose one';
  return local && local !== currency ? `Your area uses ${local}` : 'For all of your prices';
}

export function ServicesSection({ form }: { form: ListingForm }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const { values, errors } = form;
  return (
    <Anchor name="offers">
      <GroupHeading>Services and prices</GroupHeading>
      {errors.offers && <Banner kind="error" message={errors.offers} />}
      <Anchor name="currency">
        <RowCard
          icon="cash"
          title={values.currency ? `Currency: ${values.currency}` : 'Currency'}
          subtitle={currencyLine(values.currency, form.nearby?.currency)}
          onPress={() => setChoosing(true)}
        />
        {errors.currency && <Banner kind="error" message={errors.currency} />}
      </Anchor>
      {SERVICE_KINDS.map((kind) => (
        <OfferEditor key={kind} kind={kind} form={form} />
      ))}
      <CurrencySheet form={form} open={choosing} onClose={() => setChoosing(false)} />
    </Anchor>
  );
}
