import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SERVICES, UNIT_NOUN, moneyText, thumbnailUrl, type SearchHit } from '@nearpaw/domain';
import { Icon, Photo, Tap, Txt } from '@/components/ui';
import { palette, petIcon, radius, shadow, space } from '@/constants';
import { distanceText, hitSpeech } from '@/lib/search';

export const HIT_PHOTO_SIZE = 92;

function Rating({
  ratingAvg,
  ratingCount,
}: Pick<SearchHit, 'ratingAvg' | 'ratingCount'>): ReactNode {
  if (ratingCount === 0) {
    return (
      <Txt variant="tiny" color="brandDark" bold style={styles.badge}>
        New
      </Txt>
    );
  }
  return (
    <View style={styles.glyphs}>
      <Icon name="star" size={15} color={palette.star} />
      <Txt variant="small" color="muted">
        <Txt variant="small" bold>
          {ratingAvg.toFixed(1)}
        </Txt>
        {` (${ratingCount})`}
      </Txt>
    </View>
  );
}

interface Props {
  hit: SearchHit;
  /** Without a chosen service, the price is that of the cheapest one that fits. */
  serviceChosen: boolean;
  onOpen: (id: string) => void;
}

export const HitCard = memo(function HitCard({ hit, serviceChosen, onOpen }: Props) {
  const { priceFrom, quote } = hit;
  // The rate is for one pet. A whole price beside it makes that plain, and needs the room.
  const perPet = quote ? '' : ' per pet';
  const detail = serviceChosen ? perPet : ` · ${SERVICES[priceFrom.kind].label}`;
  return (
    <Tap
      testID={`result-${hit.id}`}
      label={hitSpeech(hit, serviceChosen)}
      onPress={() => onOpen(hit.id)}
      style={styles.card}
    >
      <View>
        <Photo uri={hit.photoUrl && thumbnailUrl(hit.photoUrl)} style={styles.photo} />
        {hit.sample && (
          <Txt variant="tiny" color="muted" maxFontSizeMultiplier={1.4} style={styles.sample}>
            Sample
          </Txt>
        )}
      </View>
      <View style={styles.words}>
        <View style={styles.line}>
          <Txt bold numberOfLines={2} style={styles.name}>
            {hit.displayName}
          </Txt>
          <Rating ratingAvg={hit.ratingAvg} ratingCount={hit.ratingCount} />
        </View>
        <Txt variant="small" color="muted" numberOfLines={2}>
          {`${distanceText(hit.distanceKm)} · ${hit.areaLabel}`}
        </Txt>
        <View style={styles.glyphs}>
          {hit.petTypes.map((type, slot) => (
            // Keyed by position, so that a recycled card changes its icons in place.
            <Icon key={slot} name={petIcon[type]} size={17} color={palette.brand} />
          ))}
        </View>
        <View style={styles.line}>
          <Txt variant="small" color="muted">
            {serviceChosen ? '' : 'from '}
            <Txt bold>{moneyText(priceFrom.priceCents, priceFrom.currency)}</Txt>
            {` / ${UNIT_NOUN[priceFrom.unit]}${detail}`}
          </Txt>
          {quote && (
            <Txt variant="tiny" color="brandDark" style={styles.badge}>
              <Txt variant="small" color="brandDark" bold>
                {moneyText(quote.totalCents, quote.currency)}
              </Txt>
              {' total, with fee'}
            </Txt>
          )}
        </View>
      </View>
    </Tap>
  );
});

const tag = {
  paddingHorizontal: space.xs + space.xxs,
  borderRadius: radius.sm,
  overflow: 'hidden',
} as const;

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: space.sm + space.xs,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    padding: space.sm,
    paddingRight: space.sm + space.xs,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
    ...shadow.card,
  },
  photo: { flexGrow: 1, width: HIT_PHOTO_SIZE, minHeight: HIT_PHOTO_SIZE, borderRadius: radius.md },
  sample: {
    ...tag,
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    backgroundColor: palette.card,
  },
  words: { flex: 1, justifyContent: 'space-between', gap: space.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  name: { flexShrink: 1 },
  glyphs: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  badge: { ...tag, paddingVertical: space.xxs, backgroundColor: palette.brandTint },
});
