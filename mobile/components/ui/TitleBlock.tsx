import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Txt } from './Txt';

const LOOKS = {
  hero: [
    { variant: 'title', color: 'onBrand' },
    { variant: 'small', color: 'onBrand' },
  ],
  // A sheet's head doesn't scroll, so a long name in it could push the main button off the screen.
  sheet: [
    { variant: 'heading', color: 'onBrand', numberOfLines: 2 },
    { variant: 'small', color: 'onBrand', numberOfLines: 3 },
  ],
  centred: [
    { variant: 'heading', center: true },
    { color: 'muted', center: true },
  ],
} as const;

interface Props extends ViewProps {
  look: keyof typeof LOOKS;
  title: string;
  line?: string;
}

/** A heading and the line under it. */
export function TitleBlock({ look, title, line, ...view }: Props): ReactElement {
  const [heading, under] = LOOKS[look];
  return (
    <View {...view}>
      <Txt role="heading" {...heading}>
        {title}
      </Txt>
      {line ? <Txt {...under}>{line}</Txt> : null}
    </View>
  );
}
