import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accountInput, type Account } from '@nearpaw/domain';
import { Banner, BrandMark, Button, Field, OfflineBanner, Txt } from '@/components/ui';
import { space } from '@/constants';
import { useChangeAccount } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { useSignOut } from '@/hooks/useSession';
import { CITY_FIELD, NAME_FIELD } from './accountFields';
import { Entrance } from './Entrance';
import { RoleChoice } from './RoleChoice';

/** Asks a new account for its role, name and city. */
export function WelcomeView({ account }: { account: Account }): ReactElement {
  const { roles, displayName, city } = account;
  const form = useForm(accountInput, { roles, displayName, city });
  const change = useChangeAccount();
  const signOut = useSignOut();
  const submit = (): void => form.submit(change.mutate);

  return (
    <Entrance title="Welcome">
      <View style={styles.greeting}>
        <BrandMark size={56} />
        <Txt role="heading" variant="display" color="heading">
          Welcome to Nearpaw
        </Txt>
      </View>
      <RoleChoice
        chosen={form.values.roles[0]}
        error={form.errors.roles}
        onChoose={(role) => form.set('roles', [role])}
      />
      <Field
        {...NAME_FIELD}
        returnKeyType="done"
        onSubmitEditing={submit}
        {...form.field('displayName')}
      />
      <Field
        {...CITY_FIELD}
        returnKeyType="done"
        onSubmitEditing={submit}
        {...form.field('city')}
      />
      <View style={styles.foot}>
        <OfflineBanner message="Setting up your account needs a connection." />
        {change.error && <Banner kind="error" message={change.error.message} />}
        <Button label="Continue" needsConnection busy={change.isPending} onPress={submit} />
        <Button
          compact
          variant="quiet"
          label="Sign out"
          busy={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      </View>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  greeting: { gap: space.md, marginVertical: space.sm },
  foot: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm },
});
