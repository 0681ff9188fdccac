import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { allowBlank, requireNumber, requireHttpsUrl, requireText } from '@/common/forms/validation';
import { materialFormats } from '../materialAppearance';

/** The fields that a unit's title and a catalogue item share. */
export const bookFieldSchemas = {
  title: requireText(200),
  format: z.enum(materialFormats),
  isbn: allowBlank(requireText(20)),
  textbookUrl: allowBlank(requireHttpsUrl()),
};

export interface BookFieldValues {
  title: string;
  format: Schemas['MaterialFormat'];
  isbn: string;
  textbookUrl: string;
}

export function toBookFieldValues(
  book?: Pick<Schemas['MaterialTitle'], keyof BookFieldValues>,
): BookFieldValues {
  return {
    title: book?.title ?? '',
    format: book?.format ?? 'physical',
    isbn: book?.isbn ?? '',
    textbookUrl: book?.textbookUrl ?? '',
  };
}

export function requireCopyCount(): z.ZodType<number, string> {
  return requireNumber({ min: 1, max: 1000 });
}
