import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SERVICES, STAND_IN_METHODS, moneyText } from '@nearpaw/domain';
import type { PublicCaregiver, StandInMethod } from '@nearpaw/domain';
import { Banner, Button, OfflineBanner, QueryView, Sheet, Txt } from '@/components/ui';
import { space, tones, type Tone } from '@/constants';
import type { CheckoutFlow } from '@/hooks/useCheckout';
import { useServerInfo } from '@/hooks/useServerInfo';
import { stayText, type Checkout } from '@/lib/booking';
import { ChoiceRow } from './ChoiceRow';
import { PriceBreakdown } from './PriceBreakdown';

const TEST_CARDS: Record<StandInMethod, { title: string; line: string; tone: Tone }> = {
  test_ok: { title: 'Working card', line: 'The payment goes through', tone: 'brand' },
  test_declined: { title: 'Declined card', line: 'The bank says no', tone: 'error' },
  test_capture_fails: {
    title: 'Card that fails later',
    line: 'Held now, refused on acceptance',
    tone: 'waiting',
  },
  test_reply_lost: { title: 'Slow bank', line: 'Its first answer gets lost', tone: 'info' },
};

export const UNSETTLED = {
  title: 'Your payment isn’t confirmed yet',
  message: 'It may have gone through. Checking again is safe: you won’t pay or book twice.',
};

interface Props {
  caregiver: PublicCaregiver;
  checkout: Checkout;
  flow: CheckoutFlow;
}

export function PaymentSheet({ caregiver, checkout, flow }: Props): ReactElement {
  const { wish, service, draft, unsettledMethod } = checkout;
  const { displayName, timeZone } = caregiver;
  const info = useServerInfo();
  const [method, setMethod] = useState<StandInMethod>('test_ok');
  const [tried, setTried] = useState<StandInMethod>();
  const unsettled = unsettledMethod !== undefined && !flow.paying;
  const error = tried === method && flow.payError;

  return (
    <Sheet
      open={flow.sheetOpen}
      onClose={flow.close}
      locked={flow.paying}
      icon="credit-card-outline"
      title={`${SERVICES[service].label} with ${displayName}`}
      footer={
        <>
          <OfflineBanner message="Paying needs a connection." />
          {unsettled && <Banner kind="warning" {...UNSETTLED} />}
          {error && !unsettled && <Banner kind="error" message={error.message} />}
          <Button
            icon={unsettled ? 'refresh' : 'lock'}
            label={unsettled ? 'Check again' : `Pay ${moneyText(draft.totalCents, draft.currency)}`}
            busy={flow.paying}
            needsConnection
            disabled={!info.data?.standInPayments}
            onPress={() => {
              setTried(method);
              flow.pay(method);
            }}
          />
        </>
      }
    >
      {draft.alreadyAsked && (
        <Banner
          kind="warning"
          title="You’ve already asked for this time"
          message={`${displayName} can accept only one of the two requests, and each is held on your card.`}
        />
      )}
      <Txt variant="small" bold>
        {stayText({ ...wish, timeZone })}
      </Txt>
      <PriceBreakdown
        quote={draft}
        unit={SERVICES[service].unit}
        petCount={wish.petIds.length}
        footnote={`Held on your card now, and charged only if ${displayName} accepts.`}
      />
      <QueryView query={info}>
        {({ standInPayments }) =>
          !standInPayments ? (
            <Banner kind="error" message="This version of the app can’t take cards here." />
          ) : (
            <View role="radiogroup" aria-label="Test card" style={{ gap: space.sm }}>
              <Txt variant="small" bold>
                Test cards: no money moves
              </Txt>
              {STAND_IN_METHODS.filter((each) => !unsettled || each === unsettledMethod).map(
                (each) => (
                  <ChoiceRow
                    key={each}
                    role="radio"
                    icon="credit-card"
                    tint={tones[TEST_CARDS[each].tone]}
                    title={TEST_CARDS[each].title}
                    line={TEST_CARDS[each].line}
                    selected={each === (unsettledMethod ?? method)}
                    onPress={() => !flow.paying && setMethod(each)}
                  />
                ),
              )}
            </View>
          )
        }
      </QueryView>
    </Sheet>
  );
}
