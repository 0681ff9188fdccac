import { z } from 'zod';
import { requireNewPassword } from '@/common/forms/validation';

export const passwordFormSchema = z.object({
  currentPassword: z.string().min(1, 'required'),
  password: requireNewPassword(),
});
