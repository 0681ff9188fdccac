import { router } from 'expo-router';
import type { Schemas } from '../api/types';
import { showErrorToast } from '../feedback/toastStore';
import { selectUnit } from '../session/sessionActions';
import { useSession } from '../session/useSession';

type Entity = Schemas['ActivityEntity'];

const hrefByEntity: Record<Entity, (id: string) => string> = {
  unit: (id) => `/units/${id}`,
  user: (id) => `/users/${id}`,
  person: (id) => `/people/${id}`,
  guardian: (id) => `/guardians/${id}`,
  course: (id) => `/courses/${id}`,
  class: (id) => `/classes/${id}`,
  lesson: (id) => `/lessons/${id}`,
  holiday: () => '/holidays',
  room: () => '/rooms',
  assessment: (id) => `/assessments/${id}`,
  invoice: (id) => `/invoices/${id}`,
  receipt: (id) => `/receipts/${id}`,
  payer: (id) => `/payers/${id}`,
  expense: (id) => `/expenses/${id}`,
  material: (id) => `/materials/${id}`,
  order: (id) => `/orders/${id}`,
  template: (id) => `/templates/${id}`,
  document: (id) => `/documents/${id}`,
  lead: (id) => `/leads/${id}`,
};

/** A franchisor opens these without entering their unit. */
const networkEntities: Entity[] = ['unit', 'user', 'order'];

/** Moves a franchisor into a unit and opens a screen there. */
export async function openInUnit(unitId: string, href: string): Promise<void> {
  try {
    await selectUnit(unitId);
    // The screen becomes reachable only after the navigators have rendered for the new audience.
    requestAnimationFrame(() => router.navigate(href));
  } catch (error) {
    showErrorToast(error);
  }
}

/** Opens one of a unit's own screens. From the network view, that enters the unit. */
export function useOpenUnitScreen(): (unitId: string, href: string) => void {
  const { audience } = useSession();
  return (unitId, href) => (audience === 'network' ? void openInUnit(unitId, href) : router.navigate(href));
}

export function useOpenRecord(): (record: { entity: Entity; entityId: string; unitId?: string }) => void {
  const { audience, user } = useSession();
  return ({ entity, entityId, unitId }) => {
    // A newer server can name an entity that this version has no screen for.
    if (!(entity in hrefByEntity)) return;
    const href = hrefByEntity[entity](entityId);
    const isNetworkRecord =
      networkEntities.includes(entity) || (entity === 'template' && unitId === user.unitId);
    if (unitId && audience === 'network' && !isNetworkRecord) void openInUnit(unitId, href);
    else router.push(href);
  };
}
