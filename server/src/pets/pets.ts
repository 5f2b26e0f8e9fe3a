import type { Page, PageQuery, PetInput, SavedPet } from '@nearpaw/domain';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { lockUsers, writeAs } from '../accounts/lockUsers';
import { catchUpFor } from '../bookings/due';
import { isLive } from '../bookings/state';
import type { Context } from '../context';
import { onlyRow, type Db } from '../db/database';
import { bookings, pets } from '../db/schema';
import { readCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { requireOwnPhotos } from '../photos/ownership';

const MAX_PETS = 100;

const ownPet = (ownerId: string, id: string): SQL | undefined =>
  and(eq(pets.ownerId, ownerId), eq(pets.id, id));

async function lockOwnPet(tx: Db, ownerId: string, id: string): Promise<SavedPet> {
  const [pet] = await tx.select().from(pets).where(ownPet(ownerId, id)).for('update');
  if (!pet) throw new Refusal('missing', 'That pet was not found.');
  return pet;
}

/** The latest year anywhere on Earth, so that New Year's Day works in every zone. */
function requireBorn({ clock }: Context, birthYear: number | null | undefined): void {
  const year = new Date(clock.now().getTime() + 14 * 3_600_000).getUTCFullYear();
  if (birthYear && birthYear > year) {
    throw new Refusal('badInput', 'Birth year can’t be in the future.');
  }
}

export async function listPets(db: Db, ownerId: string, page: PageQuery): Promise<Page<SavedPet>> {
  const rows = await db
    .select()
    .from(pets)
    .where(and(eq(pets.ownerId, ownerId), gt(pets.seq, readCursor(page.cursor, z.int()) ?? 0)))
    .orderBy(pets.seq)
    .limit(page.limit + 1);
  return toPage(rows, page.limit, (pet) => pet.seq);
}

export function addPet(context: Context, ownerId: string, pet: PetInput): Promise<SavedPet> {
  requireBorn(context, pet.birthYear);
  return writeAs(context.database.db, ownerId, async (tx) => {
    await requireOwnPhotos(tx, ownerId, [pet.photoUrl]);
    if ((await tx.$count(pets, eq(pets.ownerId, ownerId))) >= MAX_PETS) {
      throw new Refusal('wrongState', `An account can have at most ${MAX_PETS} pets.`);
    }
    return onlyRow(
      await tx
        .insert(pets)
        .values({ ...pet, ownerId })
        .returning(),
    );
  });
}

export function editPet(
  context: Context,
  ownerId: string,
  id: string,
  changes: Partial<PetInput>,
): Promise<SavedPet> {
  requireBorn(context, changes.birthYear);
  return writeAs(context.database.db, ownerId, async (tx) => {
    const pet = await lockOwnPet(tx, ownerId, id);
    if (Object.keys(changes).length === 0) return pet;
    await requireOwnPhotos(tx, ownerId, [changes.photoUrl], [pet.photoUrl]);
    return onlyRow(await tx.update(pets).set(changes).where(eq(pets.id, id)).returning());
  });
}

const inOpenBooking = (ownerId: string, id: string): SQL | undefined =>
  and(
    eq(bookings.ownerId, ownerId),
    isLive,
    sql`${bookings.pets} @> jsonb_build_array(jsonb_build_object('id', ${id}::text))`,
  );

export async function removePet(context: Context, ownerId: string, id: string): Promise<void> {
  await catchUpFor(context, ownerId);
  await context.database.db.transaction(async (tx) => {
    await lockUsers(tx, [ownerId]);
    const { name } = await lockOwnPet(tx, ownerId, id);
    if ((await tx.$count(bookings, inOpenBooking(ownerId, id))) > 0) {
      throw new Refusal('wrongState', `${name} is in an active booking, so can’t be deleted yet.`);
    }
    await tx.delete(pets).where(eq(pets.id, id));
  });
}
