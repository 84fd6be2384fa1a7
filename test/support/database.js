import { randomUUID } from 'node:crypto';

const administer = async (server, statement) => {
  const { default: pg } = await import('pg');
  const client = new pg.Client(server);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** A new PostgreSQL database where TEST_DATABASE_URL names a server; otherwise no address, which means SQLite. */
export const testDatabase = async (server = process.env.TEST_DATABASE_URL) => {
  if (!server) return { url: undefined, drop() {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(server, `create database ${name}`);
  return {
    url: new URL(`/${name}`, server).href,
    drop: () => administer(server, `drop database ${name} with (force)`),
  };
};
