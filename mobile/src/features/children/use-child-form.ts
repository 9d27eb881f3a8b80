import { useState } from 'react';
import { birthDateProblem, isDueDateTooLate } from '@daily-play/domain/age';
import type { Child } from '@daily-play/domain/api/shapes';
import { nameProblem } from '@daily-play/domain/family';
import { useAccount, useDevice } from '../../data/contexts';
import { useFamily } from '../../data/family';
import * as resources from '../../data/resources';
import { useResource } from '../../data/use-resource';
import { COLOURS } from './colour-picker';

export function useChildForm(child?: Child) {
  const { api } = useAccount();
  const { clock } = useDevice();
  const { today, children, select } = useFamily();
  const { update } = useResource(resources.children);
  const [initial] = useState({
    name: child?.name ?? '',
    birthDate: child?.birthDate ?? '',
    bornEarly: Boolean(child?.dueDate),
    dueDate: child?.dueDate ?? '',
    avatarColor: child?.avatarColor ?? COLOURS[children.length % COLOURS.length] ?? 'rose',
  });
  // Saving again after a lost reply must not add the child twice.
  const [requestKey] = useState(() => clock.now().toISOString());
  const [values, setValues] = useState(initial);
  const [isSaved, setSaved] = useState(false);

  const { name, birthDate, avatarColor } = values;
  const dueDate = (values.bornEarly && values.dueDate) || null;
  const problems = {
    // An empty name is no mistake until the parent has gone on to the date.
    name: name || birthDate ? nameProblem(name) : null,
    birthDate: birthDate && birthDate !== child?.birthDate ? birthDateProblem(birthDate, today) : null,
    dueDate: birthDate && isDueDateTooLate({ birthDate, dueDate }) ? 'dueTooLate' : null,
  } as const;

  async function save() {
    const body = { name, birthDate, dueDate, avatarColor };
    const saved = child
      ? await api.call('PATCH /children/:id', { params: { id: child.id }, body })
      : await api.call('POST /children', { body: { ...body, requestKey } });
    setSaved(true);
    if (!child) select(saved.id);
    await update((held) => [...new Map([...held, saved].map((one) => [one.id, one])).values()]);
  }

  return {
    values,
    problems,
    isSaved,
    isChanged: !isSaved && JSON.stringify(values) !== JSON.stringify(initial),
    canSave:
      birthDate !== '' && values.bornEarly === (dueDate !== null) && !Object.values(problems).some(Boolean),
    set: (changes: Partial<typeof values>) => setValues((current) => ({ ...current, ...changes })),
    save,
  };
}
