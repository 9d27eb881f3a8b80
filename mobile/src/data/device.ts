import { createStore } from 'zustand/vanilla';
import type { Ports } from '../ports';
import { createClient } from './client';
import type { Notify, Problem } from './notices';
import { createSession } from './session';

export type Device = ReturnType<typeof createDevice>;

/** What lives as long as the app does, whoever is signed in. */
export function createDevice(ports: Ports) {
  const notice = createStore<Problem | null>(() => null);
  const notify: Notify = (problem) => notice.setState(problem);
  const client = createClient(ports);
  return { ...ports, notice, notify, online: client.online, session: createSession(ports, client, notify) };
}
