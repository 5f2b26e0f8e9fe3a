import type { ReactElement } from 'react';
import { signInInput } from '@nearpaw/domain';
import { Banner, Button, Field, Sheet } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useSignIn } from '@/hooks/useSession';
import { keptDeviceKey } from '@/lib/deviceKey';

const recoveryInput = signInInput.required({ deviceKey: true });

interface Props {
  open: boolean;
  onClose: () => void;
}

export function RecoverySheet({ open, onClose }: Props): ReactElement {
  const signIn = useSignIn();
  const form = useForm(recoveryInput, { deviceKey: '' });
  const submit = (): void =>
    form.submit(({ deviceKey }) => signIn.mutate({ by: 'recoveryKey', key: deviceKey }));

  return (
    <Sheet
      open={open}
      onClose={onClose}
      locked={signIn.isPending}
      icon="lock-outline"
      title="Open your account here"
      footer={<Button label="Use this key" busy={signIn.isPending} onPress={submit} />}
    >
      <Field
        label="Recovery key"
        hint="64 digits and letters. Spaces and dashes don’t matter."
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...form.field('deviceKey')}
      />
      {signIn.error && <Banner kind="error" message={signIn.error.message} />}
      {open && keptDeviceKey() !== null && (
        <Banner
          kind="warning"
          message="This replaces the key on this device. To open its present account again, you will need that account’s recovery key."
        />
      )}
    </Sheet>
  );
}
