import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { moneyText, type SearchHit } from '@nearpaw/domain';
import { ResultsMap } from '@/components/map';
import { Pinned, Txt } from '@/components/ui';
import { OUTDATED_OPACITY, palette, radius, space } from '@/constants';
import type { CaregiverSearch } from '@/hooks/useCaregiverSearch';
import { hitSpeech, type SearchSpot } from '@/lib/search';
import { HitCard } from './HitCard';

const MOST_PINS = 100;

interface Props {
  place: SearchSpot;
  radiusKm: number;
  search: CaregiverSearch;
  hits: SearchHit[];
  serviceChosen: boolean;
  outdated: boolean;
  height: number;
  onLaidOut: () => void;
  onOpen: (id: string) => void;
}

export function HitMap(props: Props): ReactNode {
  const { place, radiusKm, search, serviceChosen, outdated, height, onLaidOut, onOpen } = props;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const hits = props.hits.slice(0, MOST_PINS);
  const selected = hits.find(({ id }) => id === selectedId);
  const total = search.findings?.total ?? 0;

  // A map has no end to scroll to.
  useEffect(() => {
    if (hits.length < MOST_PINS && !search.error) search.loadMore();
  }, [hits.length, search]);

  return (
    <View style={[{ height }, outdated && styles.outdated]} onLayout={onLaidOut}>
      <ResultsMap
        centre={place}
        radiusKm={radiusKm}
        pins={hits.map((hit) => ({
          id: hit.id,
          point: hit.point,
          text: moneyText(hit.priceFrom.priceCents, hit.priceFrom.currency),
          label: hitSpeech(hit, serviceChosen),
        }))}
        selectedId={selected?.id}
        onSelect={setSelectedId}
        style={styles.map}
      />
      {total > MOST_PINS && (
        <Txt variant="tiny" color="muted" style={styles.partial}>
          {`The first ${MOST_PINS} of ${total}`}
        </Txt>
      )}
      {selected && (
        <View testID="map-card" style={styles.card}>
          <Pinned>
            <HitCard hit={selected} serviceChosen={serviceChosen} onOpen={onOpen} />
          </Pinned>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: OUTDATED_OPACITY },
  map: { marginHorizontal: space.md },
  partial: {
    position: 'absolute',
    top: space.xl,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: palette.card,
  },
  card: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.md },
});
