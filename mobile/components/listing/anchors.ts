import { FormAnchor } from '@/components/ui/anchors';
import type { DraftField } from '@/lib/listing';

export type AnchorName = DraftField | 'status';

export const Anchor = FormAnchor<AnchorName>;
