import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SERVICE_KINDS } from '@nearpaw/domain';
import { Banner, BrandMark, Button, IconBadge, OfflineBanner, Txt } from '@/components/ui';
import { serviceLook, space, TOUCH_TARGET } from '@/constants';
import { useServerInfo } from '@/hooks/useServerInfo';
import { useJustDeleted, useSignIn } from '@/hooks/useSession';
import { Entrance } from './Entrance';
import { RecoverySheet } from './RecoverySheet';

export function SignInView(): ReactElement {
  const signIn = useSignIn();
  const justDeleted = useJustDeleted();
  const subject = useServerInfo().data?.demo?.caregiverSubject;
  const [recovering, setRecovering] = useState(false);
  const waitingFor = signIn.isPending ? signIn.variables.by : undefined;

  return (
    <Entrance title="Sign in">
      <View style={styles.pitch}>
        <BrandMark size={104} />
        <Txt role="heading" variant="display" color="heading" center>
          Nearpaw
        </Txt>
        <Txt variant="heading" color="muted" center style={styles.line}>
          Find, book and pay nearby caregivers for all your pets.
        </Txt>
        <View style={styles.services}>
          {SERVICE_KINDS.map((kind) => (
            <IconBadge key={kind} {...serviceLook[kind]} />
          ))}
        </View>
      </View>
      {justDeleted && <Banner kind="success" message="Your account has been deleted" />}
      <OfflineBanner message="Signing in needs a connection." />
      {signIn.error && <Banner kind="error" message={signIn.error.message} />}
      <Button
        label="Sign in"
        busy={waitingFor === 'device'}
        disabled={waitingFor === 'sample'}
        onPress={() => signIn.mutate({ by: 'device' })}
      />
      <Txt variant="small" color="muted" center>
        No password: this device keeps your key.
      </Txt>
      <View style={styles.links}>
        <Button
          compact
          variant="quiet"
          label="I have a recovery key"
          disabled={signIn.isPending}
          onPress={() => setRecovering(true)}
        />
        {subject ? (
          <Button
            compact
            variant="quiet"
            label="Try it as a sample caregiver"
            busy={waitingFor === 'sample'}
            disabled={waitingFor === 'device'}
            onPress={() => signIn.mutate({ by: 'sample', subject })}
          />
        ) : null}
      </View>
      <RecoverySheet open={recovering} onClose={() => setRecovering(false)} />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  line: { maxWidth: 280, fontWeight: '400' },
  services: { flexDirection: 'row', gap: space.sm, marginVertical: space.md },
  // Room for both links, so that the button holds still when the demo's link arrives.
  links: { minHeight: 2 * TOUCH_TARGET, alignItems: 'center' },
});
