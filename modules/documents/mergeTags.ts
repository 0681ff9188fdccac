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

/** `items` by the group of their tag, in order of first appearance. */
export function groupByTag<TItem extends { tag: string }>(items: TItem[]): [group: string, items: TItem[]][] {
  const groups = new Set(items.map(({ tag }) => getTagGroup(tag)));
  return [...groups].map((group) => [group, items.filter(({ tag }) => getTagGroup(tag) === group)]);
}
