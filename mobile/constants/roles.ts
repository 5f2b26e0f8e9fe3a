import type { Role } from '@nearpaw/domain';
import type { IconName } from './symbols';

export const roleLook: Record<Role, { label: string; does: string; icon: IconName }> = {
  owner: { label: 'Owner', does: 'Find and book care for your pets', icon: 'paw' },
  caregiver: { label: 'Caregiver', does: 'Look after pets and get paid', icon: 'hand-heart' },
};
