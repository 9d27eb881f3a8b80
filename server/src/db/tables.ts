import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { ContentTable, Row } from '@daily-play/domain/content';
import type { LocalDate } from '@daily-play/domain/dates';
import type { ProductId, Tier } from '@daily-play/domain/entitlement';
import type { Locale } from '@daily-play/domain/locales';

interface Users {
  id: Generated<string>;
  authSubject: string;
  email: string | null;
  locale: Generated<Locale>;
  localeChosen: Generated<boolean>;
  reminderEnabled: Generated<boolean>;
  reminderTime: Generated<string>;
  appleToken: string | null;
  ownerId: string | null;
  familyId: GeneratedAlways<string>;
  joinedAt: Date | null;
  createdAt: Date;
}

interface Children {
  id: Generated<string>;
  userId: string;
  name: string;
  birthDate: LocalDate;
  dueDate: LocalDate | null;
  avatarColor: Generated<string>;
  archived: Generated<boolean>;
  addedOrder: GeneratedAlways<string>;
  requestKey: string | null;
  createdAt: Date;
}

export type ItemStatus = 'pending' | 'done' | 'swapped' | 'replaced';

/** `writtenAt` is the `at` of the write that a row holds, so that an older write cannot undo it. */
interface Written {
  writtenAt: Date;
}

export type Tables = { [Table in ContentTable]: Row<Table> } & {
  contentState: { version: string; filesDigest: string | null };
  contentImports: { tableName: ContentTable; subject: string; digest: string };

  users: Users;
  nonces: { nonce: string; expiresAt: Date };
  refreshTokens: {
    hash: string;
    userId: string;
    sessionId: string;
    parentHash: string | null;
    expiresAt: Date;
  };
  pendingRevocations: { id: Generated<string>; appleToken: string };
  invites: { codeHash: string; userId: string; expiresAt: Date };
  missingMaterials: Written & { userId: string; materialKey: string; missing: boolean };

  children: Children;
  dailyPlans: { id: string; childId: string; date: LocalDate; generatedAt: Date };
  planItems: {
    id: string;
    childId: string;
    date: LocalDate;
    position: number;
    activityId: number;
    skillId: number | null;
    status: Generated<ItemStatus>;
    isCurrent: GeneratedAlways<boolean>;
    replacedBy: string | null;
    rating: number | null;
    writtenAt: Date | null;
    doneAt: GeneratedAlways<Date | null>;
  };
  plays: Written & {
    childId: string;
    date: LocalDate;
    activityId: number;
    done: boolean;
    rating: number | null;
  };
  skillTicks: Written & { childId: string; skillId: number; tickedAt: LocalDate | null };
  favourites: Written & { childId: string; activityId: number; favourite: boolean };

  entitlements: {
    userId: string;
    tier: Tier;
    productId: ProductId | null;
    expiresAt: Date | null;
    lastVerifiedAt: Date;
  };
  subscriptions: {
    environment: string;
    originalTransactionId: string;
    userId: string;
    graceUntil: Date | null;
    renewalSignedAt: Date | null;
  };
  storeTransactions: {
    environment: string;
    transactionId: string;
    originalTransactionId: string;
    productId: ProductId;
    expiresAt: Date;
    signedAt: Date;
  };
  refunds: { environment: string; transactionId: string; signedAt: Date };

  // Views
  purchases: Tables['storeTransactions'] & { userId: string; graceUntil: Date | null; refunded: boolean };
  accounts: Selectable<Users> & {
    premiumUntil: Date | null;
    productId: ProductId | null;
    activeChildIds: string[];
    missingMaterials: string[];
  };
  reachableChildren: Omit<Selectable<Children>, 'requestKey'> & { adultId: string };
};
