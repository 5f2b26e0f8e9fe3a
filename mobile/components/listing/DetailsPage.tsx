import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Listing, ListingGap } from '@nearpaw/domain';
import { Banner, Button, Screen, useConfirm, useToasts } from '@/components/ui';
import { AnchorViews, useAnchors } from '@/components/ui/anchors';
import { space } from '@/constants';
import { useSaveListing } from '@/hooks/useListing';
import type { ListingForm } from '@/hooks/useListingForm';
import { AboutSection } from './AboutSection';
import { Anchor, type AnchorName } from './anchors';
import { AreaSection } from './AreaSection';
import { ListingStatus } from './ListingStatus';
import { PetsSection } from './PetsSection';
import { ServicesSection } from './ServicesSection';

interface Props {
  header: ReactNode;
  listing: Listing | null;
  form: ListingForm;
  /** Above the form. */
  children: ReactNode;
}

export function DetailsPage({ header, listing, form, children }: Props): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toasts = useToasts();
  const save = useSaveListing();
  const { views, scrollRef, pageRef, scrollTo } = useAnchors<AnchorName>();
  const [placeText, setPlaceText] = useState<'none' | 'typing' | 'refused'>('none');
  const published = listing?.published ?? false;
  const uploading = form.uploads.status === 'sending';

  function submit(publish: boolean): void {
    if (save.isPending) return;
    if (uploading) return toasts.info('Wait for your photos to finish uploading.');
    Keyboard.dismiss();
    const input = form.check(publish);
    // Saving now would keep the old area under the name of a new one.
    if (placeText !== 'none') {
      setPlaceText('refused');
      return scrollTo('area');
    }
    if (typeof input === 'string') return scrollTo(input);
    save.mutate(input, {
      onSuccess: () => {
        form.settle();
        toasts.success(publish && !published ? 'Listing published' : 'Listing saved');
        if (!published) scrollTo('status');
      },
    });
  }

  /** Sends the saved listing, so a half-typed form neither stops it nor gets saved by it. */
  async function unpublish(saved: Listing): Promise<void> {
    const agreed = await confirm({
      title: 'Unpublish your listing?',
      message: 'Owners won’t find or book you. Accepted bookings stay as they are.',
      confirmLabel: 'Unpublish',
      icon: 'eye-off-outline',
    });
    if (!agreed) return;
    save.mutate({ ...saved, published: false }, { onSuccess: () => scrollTo('status') });
  }

  async function discard(): Promise<void> {
    const question = { title: 'Discard your changes?', cancelLabel: 'Keep editing' };
    if (!(await confirm({ ...question, confirmLabel: 'Discard', destructive: true }))) return;
    form.discard();
    save.reset();
  }

  const fixes: Record<ListingGap, () => void> = {
    services: () => scrollTo(listing ? 'offers' : 'area'),
    payouts: () => navigation.navigate('Tabs', { screen: 'Payouts' }),
    publish: () => submit(true),
  };
  const action = (label: string, publish: boolean) => ({
    label,
    needsConnection: true,
    disabled: uploading || (save.isPending && save.variables.published !== publish),
    busy: save.isPending && save.variables.published === publish,
    onPress: () => submit(publish),
  });
  const half = { compact: true, style: styles.half };

  const footer = (form.dirty || save.error) && (
    <>
      {save.error && <Banner kind="error" message={save.error.message} />}
      {uploading && <Banner message="Uploading photos… You can save once they’re in." />}
      {form.dirty && (
        <View style={styles.buttons}>
          {published ? (
            <Button {...half} variant="secondary" label="Discard" onPress={() => void discard()} />
          ) : (
            <Button {...half} variant="secondary" {...action('Save draft', false)} />
          )}
          <Button {...half} {...action(published ? 'Save changes' : 'Publish', true)} />
        </View>
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      {children}
      <AnchorViews value={views}>
        <View ref={pageRef} collapsable={false} style={styles.page}>
          <Anchor name="status">
            <ListingStatus listing={listing} fixes={fixes} />
          </Anchor>
          <AreaSection
            form={form}
            unchosen={placeText === 'refused'}
            onTyping={(typing) => setPlaceText(typing ? 'typing' : 'none')}
          />
          <PetsSection form={form} />
          <ServicesSection form={form} />
          <AboutSection form={form} />
        </View>
      </AnchorViews>
      {listing?.published && (
        <Button
          variant="caution"
          icon="eye-off-outline"
          label="Unpublish listing"
          needsConnection
          disabled={save.isPending}
          onPress={() => void unpublish(listing)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, minWidth: '45%' },
});
