import { z } from 'zod';
import type { PickedFile } from '@/common/device/deviceAdapters';
import { allowBlank, requireHttpsUrl, requireText } from '@/common/forms/validation';

export const MAX_LINK_COUNT = 5;
export const MAX_FILE_COUNT = 10;

/** A stored or queued file has a `fileId`, and one that was just chosen has `pickedFile`. */
const fileSchema = z.object({
  name: z.string(),
  fileId: z.string().optional(),
  pickedFile: z.custom<PickedFile>().optional(),
});

export const homeworkFormSchema = z.object({
  text: requireText(2000),
  dueLessonId: z.string().nullable(),
  links: z.array(z.object({ url: allowBlank(requireHttpsUrl()) })),
  files: z.array(fileSchema),
});
export type HomeworkFormValues = z.input<typeof homeworkFormSchema>;
export type HomeworkFormOutput = z.output<typeof homeworkFormSchema>;
