import type { UploadStatus } from '@/hooks/usePhotoUploads';

const BUTTON = {
  idle: {},
  sending: { label: 'Uploading photo…', busy: true },
  failed: { label: 'Save without the new photo' },
} as const;

/** Props to spread last on the Save button of a form with a `PhotoPicker`. */
export const savingWithPhoto = (status: UploadStatus): { label?: string; busy?: boolean } =>
  BUTTON[status];
