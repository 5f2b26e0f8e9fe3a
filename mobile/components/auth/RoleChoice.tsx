import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROLES, type Role } from '@nearpaw/domain';
import { FieldFrame, Icon, IconBadge, Tap, Txt } from '@/components/ui';
import { palette, radius, roleLook, shadow, space } from '@/constants';

const QUESTION = 'How will you use Nearpaw?';

interface Props {
  chosen: Role | undefined;
  error: string | undefined;
  onChoose: (role: Role) => void;
}

export function RoleChoice({ chosen, error, onChoose }: Props): ReactElement {
  return (
    <FieldFrame label={QUESTION} error={error} hint="You can add the other role later, in Profile.">
      <View role="radiogroup" aria-label={QUESTION} style={styles.group}>
        {ROLES.map((role) => {
          const { label, does, icon } = roleLook[role];
          const selected = role === chosen;
          return (
            <Tap
              key={role}
              role="radio"
              label={label}
              hint={does}
              selected={selected}
              onPress={() => onChoose(role)}
              style={[styles.option, selected && styles.chosen]}
            >
              <IconBadge icon={icon} />
              <View style={styles.words}>
                <Txt variant="heading">{label}</Txt>
                <Txt variant="small" color="muted">
                  {does}
                </Txt>
              </View>
              <Icon
                name={selected ? 'check-circle' : 'circle-outline'}
                size={24}
                color={selected ? palette.brand : palette.outline}
              />
            </Tap>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm, marginVertical: space.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
    ...shadow.card,
  },
  chosen: { borderColor: palette.brand },
  words: { flex: 1 },
});
