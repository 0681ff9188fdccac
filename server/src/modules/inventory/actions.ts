import { hasPermission } from '../../access/roles.js';
import type { Context } from '../../context.js';
import type { MaterialStatus } from '../../database/schema.generated.js';
import type { Material, MaterialAction } from './schemas.js';

const actionsByStatus: Record<MaterialStatus, MaterialAction[]> = {
  available: ['reserve', 'withdraw', 'write_off'],
  reserved: ['release', 'withdraw', 'write_off'],
  withdrawn: ['return', 'write_off'],
  written_off: [],
};

export function addAllowedActions({ actor }: Context, row: Omit<Material, 'allowedActions'>): Material {
  const allowedActions = actionsByStatus[row.status].filter(
    (action) => action !== 'write_off' || hasPermission(actor, 'books.writeOff'),
  );
  return { ...row, allowedActions };
}
