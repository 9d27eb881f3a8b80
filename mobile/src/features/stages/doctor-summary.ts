import escape from 'escape-html';
import { ageOn } from '@daily-play/domain/age';
import type { Child, Skill } from '@daily-play/domain/api/shapes';
import { bandOf } from '@daily-play/domain/bands';
import { groupBy } from '@daily-play/domain/collections';
import type { LocalDate } from '@daily-play/domain/dates';
import type { Translator } from '../../i18n/translator';

interface Notes {
  child: Child;
  today: LocalDate;
  skills: Skill[];
  ticks: Map<number, LocalDate>;
}

const STYLE = `
  @page { size: A4; margin: 12mm }
  body { margin: 0; font: 9pt/1.3 -apple-system, system-ui, sans-serif; color: #2a2521 }
  h1 { margin: 0 0 4pt; font-size: 17pt }
  h2 { margin: 10pt 0 4pt; border-bottom: 1px solid; font-size: 12pt }
  h3 { margin: 0; padding-top: 3pt; font-size: 9pt; break-after: avoid }
  p { margin: 3pt 0 }
  section { columns: 2 }
  ul { margin: 0; padding-left: 12pt }
  li { break-inside: avoid }
  footer { margin-top: 10pt; font-size: 8pt; color: #6b625a }`;

/** Every word on the page goes through here, so that whatever a name holds stays text. */
const element = (tag: string, text: string) => `<${tag}>${escape(text)}</${tag}>`;

/** One page of HTML: the milestones of the child's band and of the one before it. */
export function doctorSummary({ child, today, skills, ticks }: Notes, { t, formatDate, locale }: Translator) {
  const age = ageOn(child, today);
  const { start, end } = bandOf(age.months);
  const from = bandOf(start - 1).start;
  const milestones = skills
    .flatMap(({ id, label, milestoneMonths: by }) =>
      by !== null && by >= from && by <= end ? { by, label, date: ticks.get(id) } : [],
    )
    .sort((a, b) => a.by - b.by);

  function list(title: string, listed: typeof milestones) {
    const groups = [...groupBy(listed, ({ by }) => by)].map(([count, group]) => {
      const items = group.map(({ label, date }) =>
        element('li', date ? `${label} (${formatDate(date, 'full')})` : label),
      );
      return `${element('h3', t('stages.milestone', { count }))}<ul>${items.join('')}</ul>`;
    });
    return `${element('h2', title)}<section>${groups.join('') || element('p', t('doctor.none'))}</section>`;
  }

  const title = t('doctor.title', { name: child.name });
  const facts = [
    t('doctor.born', { date: formatDate(child.birthDate, 'full') }),
    child.dueDate && t('doctor.due', { date: formatDate(child.dueDate, 'full') }),
    t('doctor.age', { age: t('unit.months', { count: age.actual }) }),
    age.corrected !== null && t('doctor.corrected', { age: t('unit.months', { count: age.corrected }) }),
  ];
  return `<!doctype html><html lang="${locale}"><meta charset="utf-8">${element('title', title)}<style>${STYLE}</style>
    ${element('h1', title)}
    ${element('p', facts.filter(Boolean).join(' · '))}
    ${element('p', t('doctor.scope', { ages: t('unit.monthRange', { from, count: end }), date: formatDate(today, 'full') }))}
    ${list(
      t('doctor.notSeen'),
      milestones.filter(({ date }) => !date),
    )}
    ${list(
      t('doctor.noticed'),
      milestones.filter(({ date }) => date),
    )}
    ${element('footer', `${t('doctor.note')} ${t('stages.sources')}`)}`;
}
