import type { SchemaModule } from 'kysely';
import type { Provider } from '@tableside/core/api';
import type { Role } from '@tableside/core/roles';
import { belongsTo, primary, required, type Flag } from '../columns';

export interface UserRow {
  id: string;
  /** Lower case. Null when no provider has vouched for an address. */
  email: string | null;
}

export interface StaffRow {
  id: string;
  userId: string;
  restaurantId: string;
  role: Role;
  active: Flag;
  accepted: Flag;
  /** When the person began at this restaurant, in any role. */
  joinedAt: number;
}

export interface TokenRow {
  id: string;
  hash: string;
  /** Set for a signed-in person. */
  userId: string | null;
  /** Set for a phone at a table. */
  sessionId: string | null;
  restaurantId: string | null;
  /** Acts for its one restaurant and can reach no other. */
  pinned: Flag;
  createdAt: number;
  expiresAt: number;
}

export interface SignInCodeRow {
  email: string;
  hash: string;
  expiresAt: number;
}

export interface AttemptRow {
  key: string;
  count: number;
  expiresAt: number;
}

interface IdentityRow {
  provider: Provider;
  subject: string;
  userId: string;
}

interface DeviceLinkRow {
  hash: string;
  userId: string;
  restaurantId: string;
  expiresAt: number;
}

export interface AccountTables {
  identities: IdentityRow;
  device_links: DeviceLinkRow;
  users: UserRow;
  staff: StaffRow;
  tokens: TokenRow;
  sign_in_codes: SignInCodeRow;
  attempts: AttemptRow;
}

export async function up(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text')
    .execute();
  await schema
    .createIndex('users_by_email')
    .on('users')
    .columns(['email'])
    .unique()
    .execute();

  await schema
    .createTable('staff')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('role', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('accepted', 'integer', required)
    .addColumn('joinedAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('staff_by_user')
    .on('staff')
    .columns(['userId', 'restaurantId', 'role'])
    .unique()
    .execute();
  await schema
    .createIndex('staff_by_restaurant')
    .on('staff')
    .columns(['restaurantId'])
    .execute();

  await schema
    .createTable('tokens')
    .addColumn('id', 'text', primary)
    .addColumn('hash', 'text', required)
    .addColumn('userId', 'text')
    .addColumn('sessionId', 'text')
    .addColumn('restaurantId', 'text')
    .addColumn('pinned', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('tokens_by_hash')
    .on('tokens')
    .columns(['hash'])
    .unique()
    .execute();
  await schema
    .createIndex('tokens_by_user')
    .on('tokens')
    .columns(['userId'])
    .execute();
  await schema
    .createIndex('tokens_by_session')
    .on('tokens')
    .columns(['sessionId'])
    .execute();
  await schema
    .createIndex('tokens_by_expiry')
    .on('tokens')
    .columns(['expiresAt'])
    .execute();

  await schema
    .createTable('sign_in_codes')
    .addColumn('email', 'text', primary)
    .addColumn('hash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .createTable('attempts')
    .addColumn('key', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .createTable('identities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', belongsTo('users'))
    .addPrimaryKeyConstraint('identities_key', ['provider', 'subject'])
    .execute();

  await schema
    .createTable('device_links')
    .addColumn('hash', 'text', primary)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
