import { translateMessage } from '@/common/format/translateMessage';

export const SECTION_TAG = 'installments';

/** A tag as it is typed in a template. */
export function formatTag(tag: string): string {
  return `{{${tag}}}`;
}

/** `student` for `student.docId`. Tags without a prefix are today's date or belong to the installment table. */
export function getTagGroup(tag: string): string {
  if (tag.includes('.')) return tag.slice(0, tag.indexOf('.'));
  return tag === 'today' ? 'today' : SECTION_TAG;
}

export function getGroupLabel(group: string): string {
  return translateMessage(`documents:tagGroups.${group}`, {}, group);
}

export function getTagLabel(tag: string): string {
  return translateMessage(`documents:tagFields.${tag.split('.').at(-1)}`, {}, tag);
}
