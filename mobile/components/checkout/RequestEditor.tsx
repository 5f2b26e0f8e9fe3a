import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_VISITS, moneyText } from '@nearpaw/domain';
import { useDiscardGuard } from '@/components/shell';
import { Banner, Button, Card, Field, Screen, Section, Stepper } from '@/components/ui';
import { AnchorViews, FormAnchor, useAnchors } from '@/components/ui/anchors';
import { space } from '@/constants';
import { useCheckout } from '@/hooks/useCheckout';
import { useRequestForm, type RequestPart, type RequestSetting } from '@/hooks/useRequestForm';
import { cancellationTerms } from '@/lib/booking';
import { PaymentSheet, UNSETTLED } from './PaymentSheet';
import { PetChoices } from './PetChoices';
import { PriceBreakdown } from './PriceBreakdown';
import { ServiceChoices } from './ServiceChoices';
import { StayFields } from './StayFields';

interface Props {
  header: ReactNode;
  setting: RequestSetting;
}

const Part = FormAnchor<RequestPart>;

export function RequestEditor({ header, setting }: Props): ReactElement {
  const { caregiver, pets } = setting;
  const navigation = useNavigation();
  const form = useRequestForm(setting);
  const { offer, stay, quote, chosenPets, errors, now, wish } = form;
  const release = useDiscardGuard(form.note.trim() !== '');
  const flow = useCheckout(caregiver.id, ({ id }) => {
    release();
    navigation.dispatch(StackActions.replace('Booking', { id }));
  });
  const { views, scrollRef, pageRef, scrollTo } = useAnchors<RequestPart>();
  const problem = form.obstacle ?? flow.draftErrorFor(wish)?.message;
  const total = quote && chosenPets.length > 0 && moneyText(quote.totalCents, quote.currency);

  const footer =
    flow.checkout?.unsettledMethod && !flow.sheetOpen ? (
      <>
        <Banner kind="warning" {...UNSETTLED} />
        <Button label="Back to your payment" onPress={flow.resume} />
      </>
    ) : (
      <>
        {problem && <Banner kind="error" message={problem} />}
        <Button
          label={total ? `Continue · ${total}` : 'Continue'}
          hint="Opens the payment"
          busy={flow.drafting}
          needsConnection
          onPress={() => (wish ? flow.begin(wish, offer.kind) : scrollTo(form.showProblems()))}
        />
      </>
    );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <AnchorViews value={views}>
        <View ref={pageRef} collapsable={false} style={{ gap: space.md }}>
          <Section title="Service">
            <ServiceChoices offers={caregiver.offers} chosen={offer} onChoose={form.chooseOffer} />
          </Section>
          <Part name="pets">
            <Section title="Pets">
              <PetChoices pets={pets} form={form} />
            </Section>
          </Part>
          <Part name="when">
            <Section title="When">
              <Card style={{ gap: space.md }}>
                <StayFields
                  value={form.wall}
                  onChange={form.setWall}
                  unit={offer.unit}
                  timeZone={caregiver.timeZone}
                  {...{ errors, now }}
                />
                {quote && offer.unit === 'per_visit' && (
                  <Stepper
                    label="Visits in all"
                    value={quote.units}
                    min={1}
                    max={MAX_VISITS}
                    onChange={form.setVisits}
                  />
                )}
              </Card>
            </Section>
          </Part>
          <Part name="note">
            <Card>
              <Field
                label="Note (optional)"
                placeholder={`Anything that ${caregiver.displayName} should know`}
                multiline
                value={form.note}
                error={errors.note}
                onChangeText={form.setNote}
              />
            </Card>
          </Part>
        </View>
      </AnchorViews>
      {stay && quote && (
        <Section title="Price">
          <PriceBreakdown
            quote={quote}
            unit={offer.unit}
            petCount={Math.max(1, chosenPets.length)}
            footnote={cancellationTerms(stay.startAt, now)}
          />
        </Section>
      )}
      {flow.checkout && <PaymentSheet caregiver={caregiver} checkout={flow.checkout} flow={flow} />}
    </Screen>
  );
}
