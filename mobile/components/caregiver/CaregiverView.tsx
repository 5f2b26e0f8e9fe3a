import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PublicCaregiver } from '@nearpaw/domain';
import {
  Banner,
  Bone,
  BoneRows,
  Button,
  Card,
  GradientHeader,
  Notice,
  QueryView,
  Screen,
  Section,
  Txt,
} from '@/components/ui';
import { radius, space } from '@/constants';
import { useCaregiver } from '@/hooks/useCaregiver';
import { useOnline } from '@/hooks/useOnline';
import { RequestError } from '@/lib/api';
import type { CareNeed } from '@/lib/search';
import { CaregiverHero } from './CaregiverHero';
import { OfferList } from './OfferList';
import { CAROUSEL_HEIGHT, PhotoCarousel } from './PhotoCarousel';
import { ReviewList } from './ReviewList';
import { ServiceArea } from './ServiceArea';

interface Props {
  id: string;
  /** What was searched for. */
  need: CareNeed;
  onBack: () => void;
  /** Fixed at the foot once the profile is here. */
  footer?: (caregiver: PublicCaregiver) => ReactNode;
}

/** Offline, a profile that was never opened still shows that booking has to wait. */
const BOOK_LATER = <Button label="Book" needsConnection onPress={() => undefined} />;

export function CaregiverView({ id, need, onBack, footer }: Props): ReactElement {
  const query = useCaregiver(id);
  const online = useOnline();
  const { data, error } = query;
  const gone = error instanceof RequestError && (error.status === 404 || error.status === 400);
  return (
    <Screen
      header={<GradientHeader title="Caregiver profile" onBack={onBack} />}
      footer={!gone && (data ? footer?.(data) : !online && BOOK_LATER)}
    >
      {gone ? (
        <Notice
          icon="account-remove-outline"
          title="This profile isn’t available"
          message="It may have been taken down, or the link may be incomplete."
          action={{ label: 'Go back', onPress: onBack }}
        />
      ) : (
        <QueryView query={query} loading={<ProfileBones />}>
          {(caregiver) => <Sections caregiver={caregiver} need={need} />}
        </QueryView>
      )}
    </Screen>
  );
}

function Sections({ caregiver, need }: { caregiver: PublicCaregiver; need: CareNeed }): ReactNode {
  const { displayName, photoUrls, bio } = caregiver;
  return (
    <>
      {!caregiver.bookable && (
        <Banner kind="warning" message={`${displayName} isn’t taking bookings right now.`} />
      )}
      {photoUrls.length > 0 && <PhotoCarousel urls={photoUrls} name={displayName} />}
      <CaregiverHero caregiver={caregiver} />
      <Section title="Services">
        <OfferList caregiver={caregiver} need={need} />
      </Section>
      {bio !== '' && (
        <Section title="About">
          <Card>
            <Txt>{bio}</Txt>
          </Card>
        </Section>
      )}
      <Section title="Area">
        <ServiceArea caregiver={caregiver} />
      </Section>
      <Section title="Reviews">
        <ReviewList caregiver={caregiver} />
      </Section>
    </>
  );
}

function ProfileBones(): ReactElement {
  return (
    <View style={styles.bones}>
      <Bone height={CAROUSEL_HEIGHT} rounding={radius.xl} />
      <Bone height={160} rounding={radius.xl} />
      <BoneRows count={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  bones: { gap: space.md },
});
