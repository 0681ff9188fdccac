import { z } from 'zod';
import { allowBlank, requireText } from '@/common/forms/validation';

export const submissionFormSchema = z.object({ text: allowBlank(requireText(5000)) });

export const reviewFormSchema = z.object({ isDone: z.boolean(), comment: allowBlank(requireText(2000)) });
