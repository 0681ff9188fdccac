import { z } from 'zod';
import type { PickedFile } from '@/common/device/deviceAdapters';
import { allowBlank, requireText } from '@/common/forms/validation';

export const announcementFormSchema = z
  .object({
    /** `everyone` is the unit, or the network for a franchisor who has opened none. */
    audience: z.enum(['class', 'everyone']),
    schoolClass: z.object({ id: z.string(), name: z.string() }).nullable(),
    title: allowBlank(requireText(100)),
    text: requireText(2000),
    file: z.custom<PickedFile | null>(),
    sendsCopies: z.boolean(),
  })
  .refine(({ audience, schoolClass }) => audience !== 'class' || schoolClass, {
    path: ['schoolClass'],
    message: 'required',
  })
  .transform(({ audience, schoolClass, ...input }) => ({
    ...input,
    classId: audience === 'class' ? schoolClass?.id : undefined,
  }));

export type AnnouncementInput = z.output<typeof announcementFormSchema>;
