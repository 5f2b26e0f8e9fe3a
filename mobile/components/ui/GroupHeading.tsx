import type { ReactElement, ReactNode } from 'react';
import { Txt } from './Txt';

/** The small uppercase heading over a section or a group of rows. */
export function GroupHeading({ children }: { children: ReactNode }): ReactElement {
  return (
    <Txt
      role="heading"
      aria-level={2}
      variant="small"
      color="muted"
      bold
      style={{ textTransform: 'uppercase', letterSpacing: 0.8 }}
    >
      {children}
    </Txt>
  );
}
