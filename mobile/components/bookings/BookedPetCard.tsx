import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PET_WORDS, type BookedPet } from '@nearpaw/domain';
import { PetBadge } from '@/components/photos';
import { Card, Txt } from '@/components/ui';
import { palette, radius, space } from '@/constants';

interface Props {
  pet: BookedPet;
  careNotes?: string;
}

/** Care notes can name a medicine, so they get the full width and the body's type. */
export function BookedPetCard({ pet, careNotes }: Props): ReactElement {
  const { name, type, weightKg, birthYear, photoUrl } = pet;
  return (
    <Card>
      <View style={styles.top}>
        <PetBadge type={type} photoUrl={photoUrl} />
        <View style={styles.who}>
          <Txt bold>{name}</Txt>
          <Txt variant="small" color="muted">
            {`${PET_WORDS[type].label} · ${weightKg} kg${birthYear ? ` · born ${birthYear}` : ''}`}
          </Txt>
        </View>
      </View>
      {careNotes ? (
        <View style={styles.notes}>
          <Txt variant="small" color="brandDark" bold>
            Care notes
          </Txt>
          <Txt selectable>{careNotes}</Txt>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  who: { flex: 1 },
  notes: { padding: space.sm + space.xs, borderRadius: radius.md, backgroundColor: palette.page },
});
