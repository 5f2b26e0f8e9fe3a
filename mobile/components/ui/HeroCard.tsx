import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space, type IconName } from '@/constants';
import { BrandGround } from './BrandGround';
import { Icon } from './Icon';
import { useLargeText } from './textScale';
import { TitleBlock } from './TitleBlock';
import { Txt } from './Txt';

interface Props {
  title: string;
  subtitle?: string;
  left?: ReactNode;
  right?: ReactNode;
  stats?: { label: string; value: string; icon?: IconName }[];
  children?: ReactNode;
}

export function HeroCard({ title, subtitle, left, right, stats, children }: Props): ReactElement {
  const large = useLargeText();
  return (
    <BrandGround style={styles.card}>
      <View style={styles.paw}>
        <Icon name="paw" size={104} color={palette.watermark} />
      </View>
      <View style={styles.top}>
        {left}
        <TitleBlock
          look="hero"
          title={title}
          line={subtitle}
          style={[styles.words, large && styles.ownLine]}
        />
        {right}
      </View>
      {stats && (
        <View style={styles.stats}>
          {stats.map(({ label, value, icon }) => (
            <View key={label} accessible style={styles.stat}>
              <View style={styles.value}>
                {icon && <Icon name={icon} size={16} color={palette.onBrand} />}
                <Txt variant="heading" color="onBrand">
                  {value}
                </Txt>
              </View>
              <Txt variant="tiny" color="onBrand" center>
                {label}
              </Txt>
            </View>
          ))}
        </View>
      )}
      {children}
    </BrandGround>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.md, borderRadius: radius.xl },
  paw: { position: 'absolute', top: -space.xs, right: space.xs, transform: [{ rotate: '18deg' }] },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.sm,
  },
  words: { flex: 1, minWidth: '45%' },
  ownLine: { minWidth: '100%' },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stat: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.glassEdge,
    backgroundColor: palette.glass,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
