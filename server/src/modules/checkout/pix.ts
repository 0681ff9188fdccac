import { z } from 'zod';
import { toE164 } from '../../values/phone.js';

interface PixCharge {
  key: string;
  recipientName: string;
  city: string;
  amount?: string;
}

const MAX_KEY_LENGTH = 77;

function encodeField(id: string, value: string): string {
  return `${id}${String(value.length).padStart(2, '0')}${value}`;
}

function toAsciiText(text: string, maxLength: number): string {
  return text
    .normalize('NFD')
    .replace(/[^\x20-\x7e]/g, '')
    .slice(0, maxLength)
    .trim();
}

/** CRC-16/CCITT-FALSE, as four hexadecimal digits. */
function computeChecksum(payload: string): string {
  let checksum = 0xffff;
  for (const byte of Buffer.from(payload)) {
    checksum ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) {
      checksum = (checksum & 0x8000 ? (checksum << 1) ^ 0x1021 : checksum << 1) & 0xffff;
    }
  }
  return checksum.toString(16).toUpperCase().padStart(4, '0');
}

/** A static BR Code. */
export function encodePixCode({ key, recipientName, city, amount }: PixCharge): string {
  const payload = [
    encodeField('00', '01'),
    encodeField('26', encodeField('00', 'br.gov.bcb.pix') + encodeField('01', key)),
    encodeField('52', '0000'),
    encodeField('53', '986'),
    amount ? encodeField('54', amount) : '',
    encodeField('58', 'BR'),
    encodeField('59', toAsciiText(recipientName, 25)),
    encodeField('60', toAsciiText(city, 15)),
    encodeField('62', encodeField('05', '***')),
    '6304',
  ].join('');
  return payload + computeChecksum(payload);
}

/** Verifies the two modulo 11 check digits of a CPF (weights up to 11) or a CNPJ (weights up to 9). */
function hasValidCheckDigits(taxId: string, maxWeight: number): boolean {
  return [2, 1].every((offset) => {
    const values = [...taxId.slice(0, -offset)].reverse().map((character) => character.charCodeAt(0) - 48);
    const sum = values.reduce((total, value, index) => total + value * (2 + (index % (maxWeight - 1))), 0);
    return String(((sum * 10) % 11) % 10) === taxId.at(-offset);
  });
}

/** A Pix key as banks store it, from the form that people type. Returns null for anything else. */
export function normalizePixKey(typedKey: string): string | null {
  const key = typedKey.trim().toLowerCase();
  if (z.union([z.email().max(MAX_KEY_LENGTH), z.guid()]).safeParse(key).success) return key;
  // Parentheses or a plus sign mark a phone. They remain in taxId and fail both patterns.
  const taxId = key.replace(/[./\s-]/g, '').toUpperCase();
  if (/^\d{11}$/.test(taxId) && hasValidCheckDigits(taxId, 11)) return taxId;
  if (/^[A-Z\d]{12}\d{2}$/.test(taxId) && hasValidCheckDigits(taxId, 9)) return taxId;
  const phone = key.includes('.') ? null : toE164(key, 'BR');
  return phone && /^\+55\d{2}9\d{8}$/.test(phone) ? phone : null;
}
