import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';
import { Txt } from './Txt';

type Props = Omit<ComponentProps<typeof Txt>, 'children'> & { text: string };

/**
 * Characters that serve as a picture, such as an initial. A browser draws them from lean.css, so
 * that they are no part of the words that name a control, or that a reader finds and copies.
 */
export function Emblem({ text, ...look }: Props): ReactElement {
  const drawn = Platform.OS === 'web' ? { dataSet: { emblem: text } } : { children: text };
  return <Txt aria-hidden {...look} {...drawn} />;
}
