import { getFirstName } from '@/common/format/text';

/** A child's first name, or the full name when a sibling shares the first. */
export function getShortName(fullName: string, siblingNames: string[]): string {
  const firstName = getFirstName(fullName);
  const isShared = siblingNames.some((name) => name !== fullName && getFirstName(name) === firstName);
  return isShared ? fullName : firstName;
}
