import { localDateOf } from '@daily-play/domain/dates';
import type { Clock } from '@daily-play/mobile/src/ports';
import { API_URL, post } from './dev-api';
import { saved } from './saved';

const offset = saved<number>('clock-offset');

export const clock: Clock = {
  now: () => new Date(Date.now() + (offset.get() ?? 0)),
  today: () => localDateOf(clock.now()),
};

const keep = ({ offsetMs }: { offsetMs: number }) => offset.set(offsetMs);

export const setClock = (now: Date | null) => post<{ offsetMs: number }>('/dev/clock', { now }).then(keep);

export function followServerClock() {
  const follow = () =>
    fetch(`${API_URL}/dev/clock`)
      .then((response) => response.json())
      .then(keep);
  const again = () => void setTimeout(followServerClock, 2000);
  follow().then(again, again);
}
