import { resolve } from 'node:path';
import type { Command } from 'commander';
import { Refusal } from '../finding';

/** npm runs scripts from the project's root; a path is meant from where the editor typed it. */
export const typedPath = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);

export function run(command: Command) {
  command.parseAsync().catch((error: unknown) => {
    console.error(error instanceof Refusal ? error.message : error);
    process.exitCode = 1;
  });
}
