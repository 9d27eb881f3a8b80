import { Command } from 'commander';
import { readFiles } from '../files/read';
import { formatFinding } from '../finding';
import { importFiles } from '../import-files';
import { withContentTables } from './database';
import { run, typedPath } from './run';

run(
  new Command('content:import')
    .description("Imports the content files into the database at DATABASE_URL, keeping editors' changes.")
    .argument('[folder]', 'a copy of content/', typedPath, 'content')
    .action(async (folder: string) => {
      const files = readFiles(folder);
      const { changedRows, conflicts } = await withContentTables((db) => importFiles(db, files));
      for (const conflict of conflicts) console.log(formatFinding(conflict));
      console.log(`Rows changed: ${changedRows}. Conflicts: ${conflicts.length}.`);
    }),
);
