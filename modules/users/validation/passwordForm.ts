import { z } from 'zod';

export const passwordFormSchema = z.object({
  currentPassword: z.string().min(1, 'required'),
  password: z.string().min(8, 'password_too_short').max(200, 'too_long'),
});
