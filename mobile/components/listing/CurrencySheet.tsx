import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { currencyField } from '@nearpaw/domain';
import { Banner, Button, Chip, Field, Sheet } from '@/components/ui';
import { space } from '@/constants';
import type { ListingForm } from '@/hooks/useListingForm';
import { hasPrices } from '@/lib/listing';

const COMMON = ['EUR', 'USD', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY'];

interface Props {
  form: ListingForm;
  open: boolean;
  onClose: () => void;
}

export function CurrencySheet({ form, open, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState<string>();
  const { currency } = form.values;
  const text = typed ?? currency ?? '';
  const { data: chosen, error } = currencyField.safeParse(text);
  const clears = currency && chosen && chosen !== currency && hasPrices(form.values);
  const choices = new Set(form.nearby ? [form.nearby.currency, ...COMMON] : COMMON);

  function close(): void {
    setTyped(undefined);
    onClose();
  }

  function apply(): void {
    if (chosen) form.changeCurrency(chosen);
    close();
  }

  return (
    <Sheet
      open={open}
      onClose={close}
      icon="cash"
      title="Currency"
      subtitle="Owners pay you in it"
      footer={
        <Button
          label={clears ? `Use ${chosen} and clear prices` : `Use ${chosen ?? 'this currency'}`}
          disabled={!chosen}
          onPress={apply}
        />
      }
    >
      <View role="radiogroup" aria-label="Common currencies" style={styles.chips}>
        {[...choices].map((code) => (
          <Chip
            key={code}
            role="radio"
            label={code}
            selected={code === chosen}
            onPress={() => setTyped(code)}
          />
        ))}
      </View>
      <Field
        label="Currency code"
        hint="Any three-letter code, such as SEK or INR."
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        error={text.trim().length >= 3 ? error?.issues[0]?.message : undefined}
        onChangeText={setTyped}
      />
      {clears && (
        <Banner
          kind="warning"
          message={`Your prices are in ${currency} and aren’t converted. You’ll enter each one again in ${chosen}.`}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
