import { createContext, use, type Context } from 'react';
import { useStore } from 'zustand';
import type { Device } from './device';
import type { Account } from './session';

export const DeviceContext = createContext<Device | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useProvided<T>(context: Context<T | null>) {
  const value = use(context);
  if (value === null) throw new Error('A hook was used outside its provider.');
  return value;
}

export const useDevice = () => useProvided(DeviceContext);
export const useAccount = () => useProvided(AccountContext);
export const useSession = () => useStore(useDevice().session.state);
export const useOnline = () => useStore(useDevice().online);
