import type { ComponentProps, ReactElement } from 'react';
import { RowCard, Sheet } from '@/components/ui';
import { tones } from '@/constants';

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  /** What else can be done with this photo. */
  other?: ComponentProps<typeof RowCard>;
  onRemove: () => void;
}

export function PhotoSheet({ open, onClose, title, other, onRemove }: Props): ReactElement {
  const remove = (): void => {
    onRemove();
    onClose();
  };
  return (
    <Sheet {...{ open, onClose, title }} icon="image-outline">
      {other && <RowCard {...other} disabled={!open} />}
      <RowCard
        icon="trash-can-outline"
        tint={tones.error}
        title="Remove photo"
        disabled={!open}
        onPress={remove}
      />
    </Sheet>
  );
}
