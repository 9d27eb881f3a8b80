import { writeFile } from 'node:fs/promises';
import { Argument, Command, Option } from 'commander';
import { AREAS } from '@daily-play/domain/areas';
import { LOCALES } from '@daily-play/domain/locales';
import { inSnapshot, readContent } from '@daily-play/server/catalogue/queries';
import { Refusal } from '../finding';
import { LAYOUTS } from '../workbook/layouts';
import { buildWorkbook, type Selection } from '../workbook/write';
import { withContentTables } from './database';
import { run, typedPath } from './run';

run(
  new Command('workbook:export')
    .description('Writes games or skills from the database at DATABASE_URL to a new .xlsx workbook.')
    .addArgument(new Argument('<what>').choices(Object.keys(LAYOUTS)))
    .argument('<file>', 'the workbook to write', typedPath)
    .addOption(
      new Option('--language <code>', 'a translation, with the English beside it')
        .choices(LOCALES)
        .default('en'),
    )
    .addOption(new Option('--area <key>', 'one area only').choices(AREAS))
    .option('--todo', 'only translations that are missing or stale')
    .action(async (what: keyof typeof LAYOUTS, file: string, selection: Selection) => {
      if (selection.todo && selection.language === 'en')
        throw new Refusal('--todo needs a --language other than English.');
      const content = await withContentTables((db) => inSnapshot(db, readContent));
      const { workbook, rows } = buildWorkbook(content, LAYOUTS[what], selection);
      // An existing workbook may hold days of work, so it is never overwritten.
      await writeFile(file, Buffer.from(await workbook.xlsx.writeBuffer()), { flag: 'wx' }).catch(
        (error: Error) => {
          throw new Refusal(
            `The workbook was not written. Choose another name or folder (${error.message}).`,
          );
        },
      );
      console.log(`Wrote ${rows} ${what} to ${file}.`);
    }),
);
