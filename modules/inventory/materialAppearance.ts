import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import type { Tone } from '@/common/theme';

export const toneByMaterialStatus: Record<Schemas['MaterialStatus'], Tone> = {
  available: 'success',
  reserved: 'warning',
  withdrawn: 'info',
  written_off: 'neutral',
};

export const iconByFormat: Record<Schemas['MaterialFormat'], IconName> = {
  physical: 'book-outline',
  digital: 'tablet-portrait-outline',
};

export const materialFormats = ['physical', 'digital'] as const;
