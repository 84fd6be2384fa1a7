import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { createBoundedQueue } from '../../platform/boundedQueue.js';

const COST = { N: 2 ** 14, r: 8, p: 5 };

// Two at a time leaves Node's other pool threads to files and pictures.
const inTurn = createBoundedQueue({ atOnce: 2, mostWaiting: 200 });

/** Normalised, so that the same secret typed on another keyboard still matches. */
export const slowHash = (secret, salt) =>
  inTurn(async () =>
    (
      await promisify(scrypt)(secret.normalize('NFKC'), salt, 32, COST)
    ).toString('base64url'),
  );

export const sameHash = (a, b) =>
  a.length === b.length && timingSafeEqual(Buffer.from(a), Buffer.from(b));

export const hashPassword = async password => {
  const salt = randomBytes(16).toString('base64url');
  return `scrypt:${salt}:${await slowHash(password, salt)}`;
};

/** Takes as long when there is no stored hash, so that timing tells nothing about the account. */
export const matchesPassword = async (password, stored = 'scrypt:none:') => {
  const [, salt, hash] = stored.split(':');
  return sameHash(await slowHash(password, salt), hash);
};

export const randomPassword = () =>
  randomBytes(12).toString('base64url').replace(/[-_]/g, 'x');

export const storedPassword = async (db, userId) =>
  (
    await db
      .selectFrom('passwords')
      .select('hash')
      .where('user_id', '=', userId)
      .executeTakeFirst()
  )?.hash;

export const storePassword = (db, user_id, hash) =>
  db
    .insertInto('passwords')
    .values({ user_id, hash })
    .onConflict(old => old.column('user_id').doUpdateSet({ hash }))
    .execute();
