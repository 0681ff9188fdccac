import { z } from 'zod';
import { allowBlank, requireText } from '@/common/forms/validation';

export const lessonNotesFormSchema = z.object({
  topic: allowBlank(requireText(200)),
  note: allowBlank(requireText(2000)),
});
