import { randomUUID } from 'node:crypto';

const { TEST_DATABASE_URL } = process.env;

const administer = async statement => {
  const { default: pg } = await import('pg');
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** A new PostgreSQL database where TEST_DATABASE_URL names a server; otherwise no address, which means SQLite. */
export const testDatabase = async () => {
  if (!TEST_DATABASE_URL) return { url: undefined, drop() {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: new URL(`/${name}`, TEST_DATABASE_URL).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
};
