import { Kysely, PostgresDialect, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';
import { portableCompiler } from './compiler.js';

// Counts and sums arrive as text, where SQLite gives numbers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const MOST_PREPARED = 1000;
const LONGEST_PREPARED = 4000;
const statementNames = new Map();

const statementName = text => {
  if (
    !statementNames.has(text) &&
    statementNames.size < MOST_PREPARED &&
    text.length <= LONGEST_PREPARED
  ) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
};

/** Names its statements, so that the server parses each only once. */
class PreparingClient extends pg.Client {
  constructor(options) {
    super(options);
    // A connection lost between two queries fails the next one; unheard, it would end the process.
    this.on('error', () => {});
  }

  query(text, values) {
    return values?.length
      ? super.query({ name: statementName(text), text, values })
      : super.query(text);
  }
}

class PortableDialect extends PostgresDialect {
  createQueryCompiler() {
    return portableCompiler(PostgresQueryCompiler, {
      bindBoolean: Boolean,
      bindList: Array.from,
      listSql: {
        in: list => `= any(${list})`,
        'not in': list => `<> all(${list})`,
      },
    });
  }
}

const connection = url => ({
  connectionString: url,
  connectionTimeoutMillis: 5000,
  query_timeout: 60_000,
  keepAlive: true,
});

export const newPostgresClient = url => new PreparingClient(connection(url));

export const openPostgres = (url, log) => {
  const pool = new pg.Pool({
    ...connection(url),
    Client: PreparingClient,
    max: 10,
  });
  pool.on('error', error =>
    log.warn(`A database connection was lost: ${error.message}`),
  );
  return new Kysely({ dialect: new PortableDialect({ pool }) });
};
