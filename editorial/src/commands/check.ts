import { Command } from 'commander';
import { AREAS } from '@daily-play/domain/areas';
import { checkContent } from '../checks/check-content';
import { coverage } from '../checks/floors';
import { percent } from '../checks/variety';
import { checkWording, findUnlistedItems } from '../checks/wording';
import type { WrittenActivity } from '../checks/written';
import { parseFiles, readFiles } from '../files/read';
import { formatFinding, placed } from '../finding';
import { run, typedPath } from './run';

function coverageTable(activities: readonly WrittenActivity[]) {
  const line = (first: string, cells: readonly string[]) =>
    first.padStart(5) + AREAS.map((area, i) => cells[i]?.padStart(Math.max(area.length, 8) + 2)).join('');
  const rows = coverage(activities).map(({ month, areas }) =>
    line(
      String(month),
      areas.map(({ all, free }) => (free ? `${all} (${free})` : `${all}`)),
    ),
  );
  return ['Games that fit each month (free ones in brackets)', line('month', AREAS), ...rows, ''].join('\n');
}

run(
  new Command('content:check')
    .description('Checks the games, skills, household items and translations.')
    .argument('[folder]', 'a copy of content/', typedPath, 'content')
    .option('--review', 'also list words that deserve a second reading')
    .option('--missing', 'also list the translations that are missing')
    .action((folder: string, options: { review?: boolean; missing?: boolean }) => {
      const { content, places, findings: malformed } = parseFiles(readFiles(folder));
      const { published, variety, faults, shortfalls, toTranslate } = checkContent(content);
      const missing = toTranslate.filter(({ cause }) => cause === 'missing');
      const stale = toTranslate.filter(({ cause }) => cause !== 'missing');
      const findings = [...malformed, ...faults, ...stale, ...shortfalls];
      const notes = [
        ...(options.review
          ? [...checkWording(published, 'review'), ...findUnlistedItems(content, published)]
          : []),
        ...(options.missing ? missing : []),
      ];

      console.log(coverageTable(published));
      for (const finding of placed([...notes, ...findings], places)) console.log(formatFinding(finding));
      console.log(
        `${published.length} games (${published.filter((activity) => activity.isFree).length} free), ${content.skills.length} skills, ${content.materials.length} household items.`,
      );
      console.log(
        `Trigrams shared with the nearest game: median ${percent(variety.median)}, highest ${percent(variety.highest)}.`,
      );
      console.log(`Missing translations: ${missing.length}. Findings: ${findings.length}.`);
      if (findings.length > 0) process.exitCode = 1;
    }),
);
