import { z } from 'zod';

export const passwordSchema = z.object({ currentPassword: z.string().min(1, 'required') });

export const codeSchema = z.object({ code: z.string().trim().min(1, 'required') });

export const passwordAndCodeSchema = passwordSchema.extend(codeSchema.shape);

export type Reauthentication = z.infer<typeof passwordAndCodeSchema>;
