import { createNetwork } from '@daily-play/mobile/src/platform/network';
import type { Network } from '@daily-play/mobile/src/ports';
import { API_URL } from './dev-api';
import { saved } from './saved';

export const airplaneMode = saved<boolean>('airplane-mode');
const real = createNetwork(API_URL);
const listeners = new Set<(connected: boolean) => void>();

export function toggleAirplaneMode() {
  airplaneMode.set(!airplaneMode.get());
  listeners.forEach((listener) => listener(!airplaneMode.get()));
}

/** The real network, behind a switch that cuts the app off and still lets the page reload, as a phone's would. */
export const network: Network = {
  fetch: (path, init) =>
    airplaneMode.get() ? Promise.reject(new TypeError('Airplane mode')) : real.fetch(path, init),
  onChange(listener) {
    listeners.add(listener);
    return real.onChange(listener);
  },
};
