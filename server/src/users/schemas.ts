import { tzOffset } from '@date-fns/tz';
import { REVIEW_PACES, SIGN_IN_METHODS, VISIBILITIES } from '@riffle/domain';
import { ez } from 'express-zod-api';
import { z } from 'zod';

const MAX_OFFSET_MINUTES = 14 * 60;

// `tzOffset` does not return NaN for every unknown name: it also takes "+99" and "__proto__".
export const timezoneSchema = z
  .string()
  .max(64)
  .refine(
    (timezone) => Math.abs(tzOffset(timezone, new Date())) <= MAX_OFFSET_MINUTES,
    'Unknown time zone',
  );

/** The caller's own account. It holds the e-mail address, so it is never sent to anyone else. */
export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    signInMethod: z.enum(SIGN_IN_METHODS),
    handle: z.string().nullable(),
    displayName: z.string(),
    avatarKey: z.string().nullable(),
    timezone: z.string(),
    progressVisibility: z.enum(VISIBILITIES),
    reviewPace: z.enum(REVIEW_PACES),
    xp: z.int(),
    level: z.int(),
    streakDays: z.int(),
    lastStudyDate: z.iso.date().nullable(),
    createdAt: ez.dateOut(),
  })
  .meta({ id: 'User' });

export type UserOutput = z.input<typeof userSchema>;
