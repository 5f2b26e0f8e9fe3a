import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PET_TYPES, PET_WORDS, SERVICES, UNIT_NOUN, moneyText } from '@nearpaw/domain';
import type { PublicOffer, Quote } from '@nearpaw/domain';
import { Card, Icon, IconBadge, StatusPill, Txt } from '@/components/ui';
import { palette, petIcon, radius, serviceLook, space, type IconName } from '@/constants';
import { misfitText } from '@/lib/offerFit';
import { countOf, householdText, serviceMeaning, type HouseholdMember } from '@/lib/search';

interface Props {
  offer: PublicOffer;
  household: HouseholdMember[];
  searched: boolean;
  quote?: Quote;
}

export function OfferCard({ offer, household, searched, quote }: Props): ReactElement {
  const unit = UNIT_NOUN[offer.unit];
  const misfit = misfitText(offer, household);
  const ink = misfit ? 'waiting' : 'brand';
  return (
    <Card testID={`offer-${offer.kind}`} style={searched && styles.searched}>
      {searched && (
        <View style={styles.flag}>
          <StatusPill label="Your search" />
        </View>
      )}
      <View style={styles.top}>
        <IconBadge {...serviceLook[offer.kind]} />
        <View style={styles.words}>
          <Txt role="heading" aria-level={3} bold>
            {SERVICES[offer.kind].label}
          </Txt>
          <Txt variant="small" color="muted">
            {serviceMeaning(offer.kind)}
          </Txt>
        </View>
        <View accessible style={styles.price}>
          <Txt variant="heading">{moneyText(offer.priceCents, offer.currency)}</Txt>
          <Txt variant="tiny" color="muted">
            per pet/{unit}
          </Txt>
        </View>
      </View>
      <View accessible style={styles.limits}>
        {PET_TYPES.filter((type) => offer.petTypes.includes(type)).map((type) => (
          <Limit key={type} icon={petIcon[type]} text={PET_WORDS[type].plural} />
        ))}
        <Limit icon="weight" text={`Up to ${offer.maxWeightKg} kg`} />
      </View>
      {household.length > 0 && (
        <View style={styles.verdict}>
          <Icon name={misfit ? 'cancel' : 'check-circle'} size={16} color={palette[ink]} />
          <Txt variant="small" color={ink} bold style={styles.words}>
            {misfit ?? `Takes ${householdText(household)}`}
          </Txt>
        </View>
      )}
      {quote && (
        <View accessible style={styles.total}>
          <Txt variant="small" color="muted" style={styles.words}>
            {countOf(quote.units, unit)}, {countOf(Math.max(1, household.length), 'pet')}, with fee
          </Txt>
          <Txt bold>{moneyText(quote.totalCents, quote.currency)} total</Txt>
        </View>
      )}
    </Card>
  );
}

function Limit({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.limit}>
      <Icon name={icon} size={14} color={palette.muted} />
      <Txt variant="tiny">{text}</Txt>
    </View>
  );
}

const row = { flexDirection: 'row', alignItems: 'center' } as const;

const styles = StyleSheet.create({
  searched: { marginTop: space.xs, borderWidth: 1.5, borderColor: palette.brand },
  flag: {
    // Astride the card's edge, yet in the flow, so that large text pushes the title down.
    alignSelf: 'flex-end',
    marginTop: -(space.md + 11),
    marginBottom: -space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.brand,
  },
  top: { ...row, flexWrap: 'wrap', columnGap: space.sm + space.xs },
  // Wide enough that large text sends the price to a line of its own.
  words: { flex: 1, minWidth: '52%' },
  price: { alignItems: 'flex-end', marginLeft: 'auto' },
  limits: { ...row, flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xs },
  limit: { ...row, gap: space.xxs },
  verdict: { ...row, gap: space.xs },
  total: {
    ...row,
    flexWrap: 'wrap',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
});
