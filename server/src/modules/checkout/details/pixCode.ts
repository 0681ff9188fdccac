interface PixCharge {
  key: string;
  recipientName: string;
  city: string;
  amount?: string;
}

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
