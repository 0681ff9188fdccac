import type { UnitContext } from '../../../context.js';
import { ConflictError, NotFoundError } from '../../../errors/httpErrors.js';
import { recordActivity } from '../../activity/index.js';
import { deleteDiscountRow, findDiscounts, insertDiscount, updateDiscountRow } from './discountQueries.js';
import type { CreateDiscountInput, Discount, UpdateDiscountInput } from './discountSchemas.js';

const MAX_DISCOUNT_COUNT = 50;

export async function listDiscounts(context: UnitContext): Promise<{ items: Discount[] }> {
  return { items: await findDiscounts(context) };
}

export async function getDiscount(context: UnitContext, id: string): Promise<Discount> {
  const discount = (await findDiscounts(context)).find((candidate) => candidate.id === id);
  if (!discount) throw new NotFoundError('discount', id);
  return discount;
}

function assertNameAvailable(name: string, otherDiscounts: Discount[]): void {
  if (otherDiscounts.some((other) => other.name.toLowerCase() === name.toLowerCase())) {
    throw new ConflictError('discount_name_taken', `another discount has the name ${name}`, { name });
  }
}

async function recordSettingsActivity(context: UnitContext): Promise<void> {
  const { id, name } = context.unit;
  await recordActivity(context, {
    type: 'settings_updated',
    parameters: { name },
    entity: 'unit',
    entityId: id,
  });
}

export async function createDiscount(context: UnitContext, input: CreateDiscountInput): Promise<Discount> {
  const discounts = await findDiscounts(context);
  assertNameAvailable(input.name, discounts);
  if (discounts.length >= MAX_DISCOUNT_COUNT) {
    throw new ConflictError('too_many_discounts', `a unit has at most ${MAX_DISCOUNT_COUNT} discounts`);
  }
  const { id } = await insertDiscount(context, input);
  await recordSettingsActivity(context);
  return { ...input, id };
}

/** Enrolments keep the name and percentage that they were given. */
export async function updateDiscount(
  context: UnitContext,
  id: string,
  input: UpdateDiscountInput,
): Promise<Discount> {
  const discount = { ...(await getDiscount(context, id)), ...input };
  assertNameAvailable(
    discount.name,
    (await findDiscounts(context)).filter((other) => other.id !== id),
  );
  await updateDiscountRow(context, discount);
  await recordSettingsActivity(context);
  return discount;
}

export async function deleteDiscount(context: UnitContext, id: string): Promise<void> {
  await getDiscount(context, id);
  await deleteDiscountRow(context, id);
  await recordSettingsActivity(context);
}
