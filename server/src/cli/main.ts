import { Command } from 'commander';
import { version } from '../../../package.json';
import { readSettings } from '../settings';

const program = new Command('isp-workforce')
  .description('The server for the field and office staff of ISPs, and its operator commands.')
  .version(version)
  .showHelpAfterError();

program
  .command('serve')
  .description('Serve the API and the browser app')
  .action(async () => (await import('./serve')).serve(readSettings(process.env)));

await program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
