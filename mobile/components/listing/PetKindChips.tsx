import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PET_WORDS, type PetKind } from '@nearpaw/domain';
import { Chip, FieldFrame } from '@/components/ui';
import { petIcon, space } from '@/constants';

interface Props {
  label: string;
  options: readonly PetKind[];
  value: PetKind[];
  onChange: (types: PetKind[]) => void;
  error?: string;
  hint?: string;
}

export function PetKindChips({ options, value, onChange, ...frame }: Props): ReactElement {
  const flip = (tapped: PetKind): void =>
    onChange(options.filter((type) => value.includes(type) !== (type === tapped)));
  return (
    <FieldFrame {...frame}>
      <View role="group" aria-label={frame.label} style={styles.chips}>
        {options.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            icon={petIcon[type]}
            label={PET_WORDS[type].plural}
            selected={value.includes(type)}
            onPress={() => flip(type)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
