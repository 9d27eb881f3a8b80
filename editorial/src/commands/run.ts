import { resolve } from 'node:path';
import { inspect } from 'node:util';
import type { Command } from 'commander';
import { Refusal } from '../finding';

/** npm runs scripts from the project's root; a path is meant from where the editor typed it. */
export const typedPath = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);

export function fail(error: unknown) {
  process.stderr.write(`${error instanceof Refusal ? error.message : inspect(error)}\n`, () =>
    process.exit(1),
  );
}

export const run = (command: Command) => void command.parseAsync().catch(fail);
