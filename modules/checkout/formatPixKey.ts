import type { Schemas } from '@/common/api/types';

/** A stored key, punctuated as its type is written. */
export function formatPixKey(key: string, type: Schemas['PixKeyType']): string {
  if (type === 'cpf') return key.replace(/(\d{3})(\d{3})(\d{3})(\d{2})/, '$1.$2.$3-$4');
  if (type === 'cnpj') return key.replace(/(\w{2})(\w{3})(\w{3})(\w{4})(\d{2})/, '$1.$2.$3/$4-$5');
  if (type === 'phone') return key.replace(/(\+55)(\d{2})(\d{5})(\d{4})/, '$1 $2 $3-$4');
  return key;
}
