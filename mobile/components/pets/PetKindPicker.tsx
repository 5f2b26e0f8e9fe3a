import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PET_TYPES, PET_WORDS, type PetKind } from '@nearpaw/domain';
import { FieldFrame, Icon } from '@/components/ui';
import { palette, petIcon, radius, space, TOUCH_TARGET, typeScale } from '@/constants';

interface Props {
  value: PetKind;
  onChange: (kind: PetKind) => void;
}

export function PetKindPicker({ value, onChange }: Props): ReactElement {
  return (
    <FieldFrame label="Type" hint={PET_WORDS[value].covers}>
      <View style={styles.box}>
        <Icon name={petIcon[value]} size={24} color={palette.brand} />
        <Picker
          accessibilityLabel="Type"
          selectedValue={value}
          onValueChange={onChange}
          mode="dropdown"
          dropdownIconColor={palette.muted}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {PET_TYPES.map((kind) => (
            <Picker.Item key={kind} value={kind} label={PET_WORDS[kind].label} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  picker: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    borderWidth: 0,
    color: palette.text,
    backgroundColor: palette.field,
    ...Platform.select({ web: { fontFamily: 'System', fontSize: typeScale.body.fontSize } }),
  },
  // iOS draws a wheel, 216 high unless told otherwise.
  wheel: { height: 3 * TOUCH_TARGET, color: palette.text, fontSize: typeScale.heading.fontSize },
});
