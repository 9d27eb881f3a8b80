import { Workbook } from 'exceljs';
import type { Area } from '@daily-play/domain/areas';
import type { Content } from '@daily-play/domain/content';
import type { Locale } from '@daily-play/domain/locales';
import { entryFinder } from './entries';
import { cellsOf, HEADERS, headersOf, type Layout } from './layouts';

export interface Selection {
  language: Locale;
  area?: Area;
  /** Only what is missing in this language, or stale. */
  todo?: boolean;
}

const sideBySide = <T>(left: T[], right: T[]) =>
  left.flatMap((cell, index) => [cell, ...right.slice(index, index + 1)]);

export function buildWorkbook(content: Content, layout: Layout, { language, area, todo }: Selection) {
  const isEnglish = language === 'en';
  const wordHeaders = headersOf(layout.words);
  const englishHeaders = wordHeaders.map((header) => `English ${header.toLowerCase()}`);
  const middle = isEnglish
    ? [...headersOf(layout.facts), ...wordHeaders]
    : [HEADERS.upToDate, ...sideBySide(englishHeaders, wordHeaders)];

  const workbook = new Workbook();
  const sheet = workbook.addWorksheet(layout.sheet, { views: [{ state: 'frozen', xSplit: 1, ySplit: 1 }] });
  sheet.columns = [HEADERS.id, HEADERS.language, ...middle, HEADERS.version].map((header) => {
    const isReference = englishHeaders.includes(header);
    return {
      header,
      width: isReference || wordHeaders.includes(header) ? 42 : 14,
      // The text format keeps what an editor types from becoming a formula or a date.
      style: {
        numFmt: '@',
        alignment: { wrapText: true, vertical: 'top' },
        font: { color: { argb: isReference || header === HEADERS.version ? 'FF6B625A' : 'FF000000' } },
      },
    };
  });
  sheet.getRow(1).font = { bold: true };

  const entryOf = entryFinder(content, layout);
  for (const facts of content[layout.table].toSorted((a, b) => a.id - b.id)) {
    const { english, text, isUpToDate, version } = entryOf(facts.id, language);
    if ((area && facts.area !== area) || (todo && isUpToDate)) continue;
    const cells = isEnglish
      ? [...cellsOf(layout.facts, facts), ...cellsOf(layout.words, text)]
      : [
          isUpToDate ? 'yes' : 'no',
          ...sideBySide(cellsOf(layout.words, english), cellsOf(layout.words, text)),
        ];
    sheet.addRow([facts.id, language, ...cells, version].map((cell) => (cell === '' ? null : cell)));
  }
  return { workbook, rows: sheet.rowCount - 1 };
}
