import type { ComponentType } from 'react';
import type { LocalDate } from '@daily-play/domain/dates';
import type { ProductId } from '@daily-play/domain/entitlement';

type Unsubscribe = () => void;

export interface SignIn {
  Button: ComponentType<{ label: string; dark: boolean; onPress: () => void }>;
  /** Null if the parent cancelled. */
  request(nonce: string): Promise<{ identityToken: string; authorizationCode: string | null } | null>;
  onRevoked(listener: () => void): Unsubscribe;
}

export interface Product {
  id: ProductId;
  displayPrice: string;
}

export interface Transaction {
  signed: string;
  /** Until this is called, the store hands the transaction over again at each launch. */
  finish(): Promise<void>;
}

export interface Store {
  products(): Promise<Product[]>;
  /** Rejects if the store refuses. What was ordered arrives through `onTransaction`. */
  buy(productId: ProductId, userId: string): Promise<'ordered' | 'cancelled' | 'awaitingApproval'>;
  onTransaction(listener: (transaction: Transaction) => void): Unsubscribe;
  /** The unfinished ones, and the current one of each subscription. */
  transactions(): Promise<Transaction[]>;
  restore(): Promise<void>;
  manage(): Promise<void>;
}

export interface Reminders {
  isAllowed(): Promise<boolean>;
  ask(): Promise<boolean>;
  /** Replaces the daily reminder, if there is one. */
  schedule(reminder: { hour: number; minute: number; text: string }): Promise<void>;
  cancel(): Promise<void>;
  onOpened(listener: () => void): Unsubscribe;
  openSettings(): Promise<void>;
}

export interface Sharing {
  text(message: string): Promise<void>;
  json(fileName: string, text: string): Promise<void>;
  /** Offers a page for printing, or for sending as a PDF. */
  page(fileName: string, html: string): Promise<void>;
}

export interface DeviceStorage {
  get(key: string): string | undefined;
  /** Throws if the device cannot store it. */
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

export interface Keychain {
  get(): Promise<string | null>;
  set(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Network {
  /** `path` is relative to our server. */
  fetch(path: string, init: RequestInit): Promise<Response>;
  onChange(listener: (connected: boolean) => void): Unsubscribe;
}

export interface Clock {
  now(): Date;
  /** In the time zone that the device is in at this moment. */
  today(): LocalDate;
}

export interface Ports {
  signIn: SignIn;
  store: Store;
  reminders: Reminders;
  sharing: Sharing;
  storage: DeviceStorage;
  keychain: Keychain;
  network: Network;
  clock: Clock;
}
