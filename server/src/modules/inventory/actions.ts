import type { MaterialStatus } from '../../database/schema.generated.js';
import type { Material, MaterialAction } from './schemas.js';

const actionsByStatus: Record<MaterialStatus, MaterialAction[]> = {
  available: ['reserve', 'withdraw', 'write_off'],
  reserved: ['release', 'withdraw', 'write_off'],
  withdrawn: ['return', 'write_off'],
  written_off: [],
};

export function addAllowedActions(row: Omit<Material, 'allowedActions'>): Material {
  return { ...row, allowedActions: actionsByStatus[row.status] };
}
