import type { z } from 'zod';

export interface Finding {
  /** The file, or the sheet and row. */
  place?: string;
  subject: string;
  cause: string;
}

export const formatFinding = ({ place, subject, cause }: Finding) =>
  [place, subject, cause].filter(Boolean).join(': ');

export const placed = (findings: readonly Finding[], places: ReadonlyMap<string, string>) =>
  findings.map((finding) => ({ place: places.get(finding.subject), ...finding }));

export const causesOf = (error: z.ZodError) =>
  error.issues.map(({ path, message }) => [path.join('.'), message].filter(Boolean).join(': '));

/** Input that an editor has to mend. Commands print its message with no stack. */
export class Refusal extends Error {
  constructor(
    advice: string,
    readonly findings: readonly Finding[] = [],
  ) {
    super([...findings.map(formatFinding), advice].join('\n'));
  }
}
