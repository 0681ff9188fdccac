const variantRules: [pattern: RegExp, replacement: string][] = [
  // Brazil: a mobile number with or without the ninth digit.
  [/^(?<prefix>\+55\d\d)([6-9]\d{7})$/, '$<prefix>9$2'],
  [/^(\+55\d\d)9([6-9]\d{7})$/, '$1$2'],
  // Mexico: with or without the former mobile prefix 1.
  [/^\+521(\d{10})$/, '+52$1'],
  [/^\+52(\d{10})$/, '+521$1'],
  // Argentina: with or without the mobile prefix 9.
  [/^\+549(\d{10})$/, '+54$1'],
  [/^\+54(\d{10})$/, '+549$1'],
];

/** The forms in which a sender's number may be stored. The exact form comes first. */
export function getPhoneVariants(phone: string | null): string[] {
  if (!phone) return [];
  const rule = variantRules.find(([pattern]) => pattern.test(phone));
  return rule ? [phone, phone.replace(...rule)] : [phone];
}
