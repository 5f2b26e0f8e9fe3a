import { z } from 'zod';
import { photoUrlField, textField } from './fields';

export const ROLES = ['owner', 'caregiver'] as const;
export type Role = (typeof ROLES)[number];

export const roleField = z.enum(ROLES, 'Role must be owner or caregiver.');

/** A recovery key as people copy it: any letter case, grouped by spaces or dashes. */
export const deviceKeyField = z
  .string()
  .max(200, 'A recovery key has 64 digits and letters from a to f.')
  .overwrite((key) => key.replace(/[\s-]/g, '').toLowerCase())
  .regex(/^[0-9a-f]{64}$/, 'A recovery key has 64 digits and letters from a to f.');

export const signInInput = z.object({
  deviceKey: deviceKeyField.optional(),
  /** Accepted by the demo only. */
  subject: textField('The subject', 200, 1).optional(),
  /** Refuses a key that has no account, so that a mistyped recovery key starts no empty one. */
  existingOnly: z.boolean().optional(),
});
export type SignInInput = z.output<typeof signInInput>;

export const accountInput = z
  .object({
    displayName: textField('Name', 60, 1),
    city: textField('City', 100),
    roles: z
      .array(roleField, 'Choose a role.')
      .min(1, 'Choose a role.')
      .max(10)
      .overwrite((roles) => [...new Set(roles)]),
    avatarUrl: photoUrlField.nullable(),
  })
  .partial();
export type AccountInput = z.output<typeof accountInput>;

/** A new account has no roles and an empty name until its owner sets them. */
export const accountReply = z.object({
  id: z.string(),
  displayName: z.string(),
  city: z.string(),
  roles: z.array(roleField),
  avatarUrl: z.string().nullable(),
  /** False for an account that the demo opens by its subject. */
  hasRecoveryKey: z.boolean(),
  createdAt: z.string(),
});
export type Account = z.output<typeof accountReply>;

export const sessionReply = z.object({ token: z.string(), user: accountReply });
export type SignedIn = z.output<typeof sessionReply>;
