import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GradientHeader, Notice, QueryView, Screen } from '@/components/ui';
import { useCaregiver } from '@/hooks/useCaregiver';
import { useSavedPets } from '@/hooks/useSavedPets';
import { useAccountId } from '@/hooks/useSession';
import { canBook } from '@/lib/booking';
import type { CareNeed } from '@/lib/search';
import { RequestEditor } from './RequestEditor';

interface Props {
  id: string;
  need: CareNeed;
  searchedZone?: string;
}

/** Booking Request: waits for the caregiver and the owner's pets, then shows the form. */
export function RequestView({ id, ...search }: Props): ReactElement {
  const navigation = useNavigation();
  const accountId = useAccountId();
  const profile = useCaregiver(id);
  const saved = useSavedPets();
  const [caregiver, pets] = [profile.data, saved.data];
  const anyOffer = caregiver?.offers[0];
  const header = (
    <GradientHeader
      title="Booking request"
      pill={caregiver && `${caregiver.displayName} · ${caregiver.areaLabel}`}
      onBack={navigation.goBack}
    />
  );

  if (caregiver && pets && anyOffer && canBook(caregiver, accountId)) {
    return <RequestEditor header={header} setting={{ caregiver, pets, anyOffer, ...search }} />;
  }
  return (
    <Screen header={header}>
      <QueryView<unknown> query={caregiver && !pets ? saved : profile}>
        {() => (
          <Notice
            icon="calendar-remove"
            title={id === accountId ? 'You can’t book yourself' : 'Not taking bookings right now'}
            message="Search shows who else is near you."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
