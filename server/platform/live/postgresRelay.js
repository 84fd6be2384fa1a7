import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { newPostgresClient } from '../database/postgres.js';

const CHANNEL = 'renosite';
const RECONNECT_MS = 1000;
const PROBE_MS = 15_000;

/** Carries broadcasts between the servers of one database. A notification holds only the id of a row. */
export const createPostgresRelay = (
  { config, db, log, clock },
  { onBroadcast, onGap },
) => {
  const instance = randomUUID();
  let client = null;
  let timer = null;
  let stopped = false;
  let reading = Promise.resolve();

  const read = async id => {
    const row = await db
      .selectFrom('signals')
      .select('payload')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    onBroadcast(row.payload);
  };

  const hear = ({ payload }) => {
    const [sender, id] = payload.split(' ');
    if (sender !== instance)
      reading = reading.then(() => read(Number(id))).catch(onGap);
  };

  const listen = async () => {
    const attempt = newPostgresClient(config);
    let lost = false;
    const lose = error => {
      if (lost || stopped) return;
      lost = true;
      client = null;
      log.warn(`Live events are paused: ${error.message}`);
      attempt.end().catch(() => {});
      onGap();
      clearInterval(timer);
      timer = setTimeout(listen, RECONNECT_MS);
    };
    attempt.on('notification', hear).on('error', lose);
    try {
      await attempt.connect();
      await attempt.query(`listen ${CHANNEL}`);
      if (stopped) return await attempt.end();
      client = attempt;
      // A silent network loss raises no error until something is sent.
      timer = setInterval(
        () => attempt.query('select 1').catch(lose),
        PROBE_MS,
      );
    } catch (error) {
      lose(error);
    }
  };

  return {
    listen,
    isListening: () => client !== null,
    send: (handle, broadcast) =>
      sql`with stored as (insert into signals (payload, at) values (${broadcast}, ${clock()}) returning id)
          select pg_notify(${CHANNEL}, ${instance}::text || ' ' || id) from stored`.execute(
        handle,
      ),
    async stop() {
      stopped = true;
      clearInterval(timer);
      await client?.end();
    },
  };
};
