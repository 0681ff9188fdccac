import { z } from 'zod';
import type { PixKeyType } from '../../../database/schema.generated.js';
import { InvalidFieldError } from '../../../errors/httpErrors.js';
import { toE164 } from '../../../values/phone.js';
import { pixKeyTypeSchema } from './detailsSchemas.js';

const MAX_KEY_LENGTH = 77;

/** Verifies the two modulo 11 check digits of a CPF (weights up to 11) or a CNPJ (weights up to 9). */
function hasValidCheckDigits(taxId: string, maxWeight: number): boolean {
  return [2, 1].every((offset) => {
    const values = [...taxId.slice(0, -offset)].reverse().map((character) => character.charCodeAt(0) - 48);
    const sum = values.reduce((total, value, index) => total + value * (2 + (index % (maxWeight - 1))), 0);
    return String(((sum * 10) % 11) % 10) === taxId.at(-offset);
  });
}

/** The key as banks store it, from the form that people type. Null when it is not a key of `type`. */
function normalizePixKey(typedKey: string, type: PixKeyType): string | null {
  const key = typedKey.trim().toLowerCase();
  // Parentheses or a plus sign mark a phone. They remain in taxId and fail both patterns.
  const taxId = key.replace(/[./\s-]/g, '').toUpperCase();
  switch (type) {
    case 'email':
      return z.email().max(MAX_KEY_LENGTH).safeParse(key).data ?? null;
    case 'random':
      return z.guid().safeParse(key).data ?? null;
    case 'cpf':
      return /^\d{11}$/.test(taxId) && hasValidCheckDigits(taxId, 11) ? taxId : null;
    case 'cnpj':
      return /^[A-Z\d]{12}\d{2}$/.test(taxId) && hasValidCheckDigits(taxId, 9) ? taxId : null;
    case 'phone': {
      const phone = /^[\d\s()+-]+$/.test(key) ? toE164(key, 'BR') : null;
      return phone && /^\+55\d{2}9\d{8}$/.test(phone) ? phone : null;
    }
  }
}

/** Without `type`, throws unless `typedKey` is valid as exactly one type. */
export function parsePixKey(
  typedKey: string,
  type?: PixKeyType | null,
): { pixKey: string; pixKeyType: PixKeyType } {
  const matches = (type ? [type] : pixKeyTypeSchema.options).flatMap((pixKeyType) => {
    const pixKey = normalizePixKey(typedKey, pixKeyType);
    return pixKey ? [{ pixKey, pixKeyType }] : [];
  });
  if (!matches[0]) {
    const expectedTypes = type ?? pixKeyTypeSchema.options.join(' or ');
    throw new InvalidFieldError('pixKey', 'invalid_pix_key', `pixKey must be of type ${expectedTypes}`);
  }
  if (matches.length > 1) {
    const matchedTypes = matches.map(({ pixKeyType }) => pixKeyType).join(' and ');
    const message = `pixKeyType is required, because pixKey is valid as ${matchedTypes}`;
    throw new InvalidFieldError('pixKeyType', 'required', message);
  }
  return matches[0];
}
