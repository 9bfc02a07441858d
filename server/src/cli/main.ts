import { Command } from 'commander';
import { version } from '../../../package.json';
import { readSettings } from '../settings';
import { archiveName, backUp, exportTo, restoreFrom } from './archives';
import { type CreateOptions, create, list, resetOwner, setSuspension } from './organisations';

const SETTINGS_HELP = `
Settings come from the environment:
  PORT            3000
  HOST            127.0.0.1
  DATA_DIR        ./data, for the embedded database and the operator token
  DATABASE_URL    a PostgreSQL server, instead of the embedded database
  OPERATOR_TOKEN  generated and kept in DATA_DIR when unset`;

const PASSWORD_HELP = '\nThe password is generated and printed, unless OWNER_PASSWORD gives it.';
const ID_HELP = 'the organisation, as `org list` shows it';

const program = new Command('isp-workforce')
  .description('The server for the field and office staff of ISPs, and its operator commands.')
  .version(version)
  .option('--url <address>', 'the running server to call (default: from HOST and PORT)')
  .configureHelp({ showGlobalOptions: true })
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError();

const url = (): string | undefined => program.opts<{ url?: string }>().url;

program
  .command('serve')
  .description('serve the API and the browser app')
  .addHelpText('after', SETTINGS_HELP)
  .action(async () => (await import('./serve')).serve(readSettings(process.env)));

program
  .command('backup')
  .description('export every organisation of the running server into a folder')
  .argument('<folder>', 'restore it with: org restore <folder>/*.jsonl.gz')
  .action((folder: string) => backUp(url(), folder));

const org = program.command('org').description('manage the organisations of the running server');

org
  .command('create')
  .description('create an organisation and its first owner')
  .requiredOption('--name <name>', "the ISP's name")
  .requiredOption('--currency <code>', 'such as BDT; it cannot be changed')
  .requiredOption('--time-zone <zone>', 'such as Asia/Dhaka')
  .requiredOption('--country <code>', 'such as BD')
  .requiredOption('--owner-name <name>', "the owner's name")
  .option('--owner-email <address>', 'the owner signs in with this')
  .option('--owner-phone <number>', 'or with this')
  .addHelpText('after', PASSWORD_HELP)
  .action((options: CreateOptions) => create(url(), options));

org
  .command('list')
  .description('list the organisations')
  .action(() => list(url()));

org
  .command('suspend')
  .description('sign everyone out and refuse sign-in; the records stay')
  .argument('<id>', ID_HELP)
  .action((id: string) => setSuspension(url(), id, 'suspend'));

org
  .command('resume')
  .description('allow sign-in again')
  .argument('<id>', ID_HELP)
  .action((id: string) => setSuspension(url(), id, 'resume'));

org
  .command('export')
  .description("write all of an organisation's records and photos to one archive")
  .argument('<id>', ID_HELP)
  .argument('[file]', 'default: <id>.jsonl.gz')
  .action((id: string, file?: string) => exportTo(url(), id, file ?? archiveName(id)));

org
  .command('restore')
  .description('restore organisations from archives, each whole or not at all')
  .argument('<files...>')
  .action((files: string[]) => restoreFrom(url(), files));

org
  .command('reset-owner')
  .description("set an owner's password and sign them out everywhere")
  .argument('<id>', ID_HELP)
  .option('--owner <identifier>', 'their e-mail or mobile number, if there are several owners')
  .addHelpText('after', PASSWORD_HELP)
  .action((id: string, options: { owner?: string }) => resetOwner(url(), id, options.owner));

await program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
