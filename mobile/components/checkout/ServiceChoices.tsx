import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SERVICES, UNIT_NOUN, moneyText, type PublicOffer } from '@nearpaw/domain';
import { Tile, Txt } from '@/components/ui';
import { serviceLook, space } from '@/constants';
import { offersInOrder } from '@/lib/offerFit';
import { serviceMeaning } from '@/lib/search';

interface Props {
  offers: PublicOffer[];
  chosen: PublicOffer;
  onChoose: (offer: PublicOffer) => void;
}

const ONE_ROW = 4;

const rateText = ({ priceCents, currency, unit }: PublicOffer): string =>
  `${moneyText(priceCents, currency)} per pet, per ${UNIT_NOUN[unit]}`;

export function ServiceChoices({ offers, chosen, onChoose }: Props): ReactElement {
  return (
    <>
      <View role="radiogroup" aria-label="Service" style={styles.tiles}>
        {offersInOrder(offers, undefined, []).map((offer) => (
          <Tile
            key={offer.kind}
            role="radio"
            {...serviceLook[offer.kind]}
            label={SERVICES[offer.kind].label}
            spoken={`${SERVICES[offer.kind].label}, ${rateText(offer)}`}
            selected={offer === chosen}
            onPress={() => onChoose(offer)}
            style={[styles.tile, offers.length > ONE_ROW && styles.third]}
          />
        ))}
      </View>
      <Txt variant="small" color="muted">
        {serviceMeaning(chosen.kind)} · {rateText(chosen)}
      </Txt>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1 },
  third: { minWidth: '28%' },
});
