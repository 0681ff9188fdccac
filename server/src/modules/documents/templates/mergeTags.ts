const fieldsByGroup = {
  student: ['fullName', 'docId', 'birthDate', 'phone', 'email', 'address', 'guardianName'],
  payer: ['fullName', 'docId', 'phone', 'email'],
  unit: ['name', 'legalName', 'taxId', 'address', 'phone'],
  class: ['name', 'level', 'teacherName', 'room', 'schedule', 'startDate', 'endDate'],
  enrolment: ['startDate', 'endDate', 'discountPct', 'total', 'installmentCount'],
} as const;

type Group = keyof typeof fieldsByGroup;
type GroupTag<TGroup> = TGroup extends Group ? `${TGroup}.${(typeof fieldsByGroup)[TGroup][number]}` : never;
export type ValueTag = GroupTag<Group> | 'today';

export const valueTags = [
  ...Object.entries(fieldsByGroup).flatMap(([group, fields]) => fields.map((field) => `${group}.${field}`)),
  'today',
] as ValueTag[];

/** The one section tag. It repeats its content, in which `rowTags` are valid too. */
export const SECTION_TAG = 'installments';
export const rowTags = ['number', 'dueDate', 'amount'] as const;

export type InstallmentRow = Record<(typeof rowTags)[number], string>;

export interface MergeData {
  values: Partial<Record<ValueTag, string | null>>;
  installments: InstallmentRow[];
}

/** One occurrence of a tag in a template. */
export interface TagUse {
  name: string;
  isSection: boolean;
  isInSection: boolean;
}

export interface TagReport {
  tags: string[];
  unknownTags: string[];
}

function isValueTag(name: string): name is ValueTag {
  return valueTags.some((tag) => tag === name);
}

function isKnownTag({ name, isSection, isInSection }: TagUse): boolean {
  if (isSection) return name === SECTION_TAG && !isInSection;
  return isValueTag(name) || (isInSection && rowTags.some((tag) => tag === name));
}

export function createTagReport(uses: TagUse[]): TagReport {
  const listNames = (someUses: TagUse[]): string[] => [...new Set(someUses.map((use) => use.name))];
  return { tags: listNames(uses), unknownTags: listNames(uses.filter((use) => !isKnownTag(use))) };
}

export function requiresEnrolment(tags: string[]): boolean {
  return tags.some((tag) => tag === SECTION_TAG || /^(class|enrolment)\./.test(tag));
}

/** The known tags that have no value in `data`. */
export function findMissingFields({ tags, unknownTags }: TagReport, data: MergeData): string[] {
  return tags.filter((tag) => {
    if (unknownTags.includes(tag)) return false;
    if (tag === SECTION_TAG) return data.installments.length === 0;
    return isValueTag(tag) && !data.values[tag]?.trim();
  });
}

/** The text for a tag. An unknown tag, which only a preview renders, stays as it was written. */
export function getTagValue(name: string, data: MergeData, row?: InstallmentRow): string {
  const rowTag = rowTags.find((tag) => tag === name);
  if (row && rowTag) return row[rowTag];
  return isValueTag(name) ? (data.values[name] ?? '') : `{{${name}}}`;
}
