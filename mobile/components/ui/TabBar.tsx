import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PINNED_TEXT_SCALE, palette, radius, shadow, space, type IconName } from '@/constants';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

/** A tab's `tabBarIcon` option: filled while it is active. */
export const tabGlyph = (active: IconName, idle: IconName = active) =>
  function TabGlyph(tab: { focused: boolean; color: string; size: number }): ReactElement {
    return <Icon name={tab.focused ? active : idle} size={tab.size} color={tab.color} />;
  };

/** Reads each tab's `title`, `tabBarIcon` and `tabBarBadge`, and raises the middle one. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const middle = (state.routes.length - 1) / 2;
  return (
    <View style={styles.ground}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(({ key, name, params }, index) => {
          const { title = name, tabBarIcon, tabBarBadge } = descriptors[key]?.options ?? {};
          const focused = index === state.index;
          const count = Number(tabBarBadge ?? 0);
          const ink = focused ? 'brand' : 'muted';
          const open = (): void => {
            const press = navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            if (!focused && !press.defaultPrevented) navigation.navigate(name, params);
          };
          return (
            <Tap
              key={key}
              role="tab"
              label={count > 0 ? `${title}, ${count} new` : title}
              selected={focused}
              onPress={open}
              style={styles.tab}
            >
              {index === middle ? (
                <View style={styles.halo}>
                  <View style={styles.disc}>
                    {tabBarIcon?.({ focused, color: palette.onBrand, size: 26 })}
                    <CountBadge count={count} />
                  </View>
                </View>
              ) : (
                <View style={styles.glyph}>
                  {tabBarIcon?.({ focused, color: palette[ink], size: 24 })}
                  <View style={[styles.dot, focused && styles.lit]} />
                  <CountBadge count={count} />
                </View>
              )}
              <Txt
                variant="tiny"
                color={ink}
                bold={focused}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
              >
                {title}
              </Txt>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: palette.page },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: palette.card,
    ...shadow.bar,
  },
  tab: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xxs,
    paddingBottom: space.sm + space.xxs,
  },
  glyph: { alignItems: 'center', gap: space.xxs, paddingHorizontal: space.sm },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
  lit: { backgroundColor: palette.brand },
  halo: {
    marginTop: -space.lg,
    padding: space.xs + 1,
    borderRadius: radius.pill,
    backgroundColor: palette.brandHalo,
  },
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.brand,
  },
});
