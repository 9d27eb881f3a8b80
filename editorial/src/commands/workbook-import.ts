import { Command } from 'commander';
import { importWorkbook } from '../workbook/import';
import { openWorkbook } from '../workbook/read';
import { withContentTables } from './database';
import { run, typedPath } from './run';

run(
  new Command('workbook:import')
    .description(
      'Checks an edited workbook against the database at DATABASE_URL and shows what would change.',
    )
    .argument('<file>', 'an .xlsx workbook', typedPath)
    .option('--apply', 'save the changes, all or nothing', false)
    .action(async (file: string, { apply }: { apply: boolean }) => {
      const workbook = await openWorkbook(file);
      const edits = await withContentTables((db) => importWorkbook(db, workbook, apply));
      for (const { subject, changes } of edits) console.log([subject, ...changes].join('\n  '));
      if (edits.length === 0) console.log('Nothing to change.');
      else
        console.log(
          apply
            ? `Rows saved: ${edits.length}.`
            : `Rows that would change: ${edits.length}. Run again with --apply to save them.`,
        );
    }),
);
