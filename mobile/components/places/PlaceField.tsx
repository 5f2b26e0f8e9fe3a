import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View, type TextInput } from 'react-native';
import type { Place } from '@nearpaw/domain';
import { Field, Icon, Tap } from '@/components/ui';
import { palette, space } from '@/constants';
import { useDevicePlace } from '@/hooks/useDevicePlace';
import { useInstantLookup, usePlaceLookup } from '@/hooks/usePlaceLookup';
import { certainMatch } from './certainMatch';
import { PlaceChoices } from './PlaceChoices';
import { PlaceNote } from './PlaceNote';

export interface PlaceFieldHandle {
  focus: () => void;
  /** As if "Use my location" were pressed. */
  locate: () => void;
}

interface PlaceFieldProps {
  label: string;
  /** In the header, where only screen readers get the label. */
  hideLabel?: boolean;
  /** The chosen place's label. */
  value: string | undefined;
  onChange: (place: Place) => void;
  /** Without it, leaving the emptied field brings the chosen place back. */
  onClear?: () => void;
  /** Whether the field holds text that has not been turned into a place. */
  onTyping?: (typing: boolean) => void;
  error?: string;
  hint?: string;
  ref?: Ref<PlaceFieldHandle>;
}

/** Chooses a place by typing or from the device's position. Typed text alone chooses nothing. */
export function PlaceField({
  value,
  onChange,
  onClear,
  onTyping,
  ref,
  ...field
}: PlaceFieldProps): ReactNode {
  const input = useRef<TextInput>(null);
  const edits = useRef(0);
  const [draft, setDraft] = useState<string>();
  const [chosen, setChosen] = useState<Place>();
  const lookup = usePlaceLookup(draft ?? '');
  const lookUpNow = useInstantLookup();
  const device = useDevicePlace();
  const text = draft ?? value ?? '';

  // A place chosen outside the field also outdates a position that failed or is on its way.
  const { cancel } = device;
  useEffect(() => cancel(), [value, cancel]);

  /** The latest act wins: it drops a position or an Enter that is still on its way. */
  function edit(typed: string | undefined): void {
    edits.current += 1;
    device.cancel();
    setDraft(typed);
    onTyping?.(Boolean(typed?.trim()));
  }

  function choose(place: Place): void {
    edit(undefined);
    setChosen(place);
    input.current?.blur();
    onChange(place);
  }

  function clear(): void {
    edit('');
    input.current?.focus();
    onClear?.();
  }

  function locate(): void {
    edit(undefined);
    device.locate(choose);
  }

  async function submit(): Promise<void> {
    if (!draft?.trim()) return;
    const asked = edits.current;
    const place = certainMatch(draft, await lookUpNow(draft));
    if (place && asked === edits.current) choose(place);
  }

  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus(), locate }));

  return (
    <View style={styles.column}>
      <Field
        {...field}
        ref={input}
        icon="map-marker"
        placeholder="Town, address or US ZIP"
        value={text}
        onChangeText={edit}
        onSubmitEditing={() => void submit()}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && edit(undefined)}
        onBlur={() => setDraft((typed) => (typed?.trim() ? typed : undefined))}
        maxLength={200}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        // react-native-web does not know submitBehavior.
        blurOnSubmit={false}
        right={
          <View style={styles.buttons}>
            {text !== '' && (
              <Tap label="Clear the place" onPress={clear} style={styles.button}>
                <Icon name="close-circle" size={18} color={palette.outline} />
              </Tap>
            )}
            <Tap
              label="Use my location"
              busy={device.locating}
              onPress={locate}
              style={styles.button}
            >
              {device.locating ? (
                <ActivityIndicator aria-hidden color={palette.brand} />
              ) : (
                <Icon name="crosshairs-gps" color={palette.brand} />
              )}
            </Tap>
          </View>
        }
      />
      {lookup.status !== 'idle' && <PlaceChoices lookup={lookup} onChoose={choose} />}
      {device.problem && <PlaceNote icon="map-marker-off-outline" text={device.problem} />}
      {draft === undefined && chosen?.matched && chosen.label === value && (
        <PlaceNote text={`Matched the ${chosen.matched}, so this is its centre.`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm },
  buttons: { flexDirection: 'row', marginLeft: -space.md },
  button: { alignItems: 'center', justifyContent: 'center' },
});
