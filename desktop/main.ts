import {reasonOf} from '../media/failure';
import {createCore} from '../modules/media-probe/createCore';
import {loadBinding} from './addon';
import {EXIT, UsageError, type Command} from './Command';
import {openDescriptor} from './openDescriptor';
import {complain} from './terminal';

/** Loaded by need, so that no command pays for another's libraries. */
const COMMANDS = new Map<string, () => Promise<{command: Command}>>([
  ['inspect', () => import('./commands/inspect')],
  ['check', () => import('./commands/check')],
  ['still', () => import('./commands/still')],
  ['scopes', () => import('./commands/scopes')],
  ['strip', () => import('./commands/strip')],
  ['compare', () => import('./commands/compare')],
]);

const usageOf = (name: string, {usage, summary}: Command) =>
  `nitpick ${name} ${usage}\n    ${summary}`;

const allUsages = async () => {
  const usages = [...COMMANDS].map(async ([name, load]) =>
    usageOf(name, (await load()).command),
  );
  return (await Promise.all(usages)).join('\n');
};

const isUsageError = (error: unknown) =>
  error instanceof UsageError ||
  String((error as NodeJS.ErrnoException).code).startsWith('ERR_PARSE_ARGS');

/** After `--`, everything is a path. */
const asksForHelp = (args: string[]) =>
  /^(-h|--help)$/.test(args.find(arg => /^(-h|--help|--)$/.test(arg)) ?? '');

const main = async ([name, ...args]: string[]) => {
  if (name === 'help' || asksForHelp([name])) {
    console.log(await allUsages());
    return EXIT.fine;
  }
  const load = COMMANDS.get(name);
  if (!load) {
    complain(name ? `There is no command "${name}".` : 'Name a command.');
    console.error(await allUsages());
    return EXIT.trouble;
  }
  const {command} = await load();
  if (asksForHelp(args)) {
    console.log(usageOf(name, command));
    return EXIT.fine;
  }
  try {
    const core = createCore(loadBinding(__dirname), openDescriptor);
    return await command.run(args, core);
  } catch (error) {
    complain(reasonOf(error));
    if (isUsageError(error)) {
      console.error(usageOf(name, command));
    }
    return EXIT.trouble;
  }
};

// npm runs a script in the project's root, but paths count from the caller's.
if (process.env.npm_lifecycle_event === 'nitpick' && process.env.INIT_CWD) {
  process.chdir(process.env.INIT_CWD);
}

process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    complain(error.message);
  }
  process.exit(EXIT.trouble);
});

main(process.argv.slice(2)).then(status => {
  process.exitCode = status;
});
