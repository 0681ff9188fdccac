import { z } from 'zod';
import { allowBlank, requireNumber, requireText } from '@/common/forms/validation';

export const learnerFormSchema = z.object({
  name: requireText(),
  age: allowBlank(requireNumber({ min: 1, max: 120 })),
  level: allowBlank(requireText(60)),
});
