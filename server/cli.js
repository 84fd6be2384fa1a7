import { parseArgs } from 'node:util';
import { readConfig } from './platform/config.js';

const text = { type: 'string' };

const COMMANDS = {
  serve: { usage: 'serve', summary: 'Migrate and serve' },
  init: {
    usage:
      'init --company NAME --admin-email EMAIL [--admin-password PASSWORD] [--time-zone ZONE]',
    summary: 'Add a company and its admin',
    options: {
      company: text,
      'admin-email': text,
      'admin-password': text,
      'time-zone': text,
    },
  },
  code: {
    usage: 'code EMAIL',
    summary: 'Print a one-time sign-in code',
    operands: 1,
  },
  backup: {
    usage: 'backup FILE',
    summary: 'Write the database and files to one archive, also while serving',
    operands: 1,
  },
  restore: {
    usage: 'restore FILE',
    summary:
      'Fill an installation that nobody has signed in to from an archive',
    operands: 1,
  },
  demo: {
    usage: 'demo',
    summary: 'Serve a lived-in demo company from a separate folder',
  },
};

const HELP = [
  'Usage:',
  ...Object.values(COMMANDS).map(
    ({ usage, summary }) => `  renosite ${usage}\n      ${summary}`,
  ),
  'Settings are environment variables, such as PORT, HOST, DATA_DIR and DATABASE_URL.',
].join('\n');

const main = async ([name, ...args]) => {
  if (['help', '--help', '-h'].includes(name) || args.includes('--help'))
    return console.log(HELP);
  if (!Object.hasOwn(COMMANDS, name)) throw new Error(HELP);
  const { usage, options, operands = 0 } = COMMANDS[name];
  const { values, positionals } = parseArgs({
    args,
    options,
    allowPositionals: true,
  });
  if (positionals.length !== operands)
    throw new Error(`Usage: renosite ${usage}`);
  const config = readConfig(process.env);
  const { run } = await import(`./commands/${name}.js`);
  await run(config, ...positionals, values);
};

main(process.argv.slice(2)).catch(error => {
  console.error(error.message || error.code);
  process.exit(1);
});
