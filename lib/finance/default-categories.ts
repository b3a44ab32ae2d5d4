import { eq } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { categories, type Category } from '@/lib/db/schema/finance';

/** Returns null when the owner has deleted the category; such a posting is unassigned. */
export async function findDefaultCategoryId(
  db: Db,
  defaultFor: NonNullable<Category['default_for']>,
): Promise<string | null> {
  const category = await db
    .select({ id: categories.id })
    .from(categories)
    .where(eq(categories.default_for, defaultFor))
    .get();
  return category?.id ?? null;
}
