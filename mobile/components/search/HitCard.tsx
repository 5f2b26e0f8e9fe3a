import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { moneyText, thumbnailUrl, type SearchHit } from '@nearpaw/domain';
import { Icon, IconRow, LeanView, Photo, Tap, Txt } from '@/components/ui';
import { OUTDATED_OPACITY, palette, petIcon, radius, shadow, space } from '@/constants';
import { distanceText, hitSpeech, rateDetail } from '@/lib/search';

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
    <LeanView style={styles.glyphs}>
      <Icon name="star" size={15} color={palette.star} />
      <Txt variant="small" color="muted">
        <Txt variant="small" bold>
          {ratingAvg.toFixed(1)}
        </Txt>
        {` (${ratingCount})`}
      </Txt>
    </LeanView>
  );
}

interface Props {
  hit: SearchHit;
  /** Without a chosen service, the price is that of the cheapest one that fits. */
  serviceChosen: boolean;
  /** Fades a result of earlier filters. */
  outdated?: boolean;
  onOpen: (id: string) => void;
}

export const HitCard = memo(function HitCard({ hit, serviceChosen, outdated, onOpen }: Props) {
  const { priceFrom, quote } = hit;
  return (
    <Tap
      testID={`result-${hit.id}`}
      label={hitSpeech(hit, serviceChosen)}
      onPress={() => onOpen(hit.id)}
      style={[styles.card, outdated && styles.outdated]}
    >
      <Photo uri={hit.photoUrl && thumbnailUrl(hit.photoUrl)} style={styles.photo} />
      <LeanView style={styles.words}>
        <LeanView style={styles.line}>
          <Txt bold numberOfLines={2} style={styles.name}>
            {hit.displayName}
          </Txt>
          <Rating ratingAvg={hit.ratingAvg} ratingCount={hit.ratingCount} />
        </LeanView>
        <Txt variant="small" color="muted" numberOfLines={2}>
          {`${distanceText(hit.distanceKm)} · ${hit.areaLabel}`}
        </Txt>
        <IconRow
          names={hit.petTypes.map((type) => petIcon[type])}
          size={17}
          color={palette.brand}
        />
        <LeanView style={styles.line}>
          <Txt variant="small" color="muted">
            {serviceChosen ? '' : 'from '}
            <Txt bold>{moneyText(priceFrom.priceCents, priceFrom.currency)}</Txt>
            {rateDetail(hit, serviceChosen)}
          </Txt>
          {quote && (
            <Txt variant="tiny" color="brandDark" style={styles.badge}>
              <Txt variant="small" color="brandDark" bold>
                {moneyText(quote.totalCents, quote.currency)}
              </Txt>
              {' total, with fee'}
            </Txt>
          )}
        </LeanView>
      </LeanView>
      {hit.sample && (
        <Txt variant="tiny" color="muted" maxFontSizeMultiplier={1.4} style={styles.sample}>
          Sample
        </Txt>
      )}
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
  outdated: { opacity: OUTDATED_OPACITY },
  photo: { width: HIT_PHOTO_SIZE, minHeight: HIT_PHOTO_SIZE, borderRadius: radius.md },
  sample: {
    ...tag,
    position: 'absolute',
    left: space.sm + space.xs,
    bottom: space.sm + space.xs,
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
