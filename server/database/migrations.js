// The database's format. A released migration is never edited: add the next one.
// Only text and integers are used, which SQLite and PostgreSQL treat alike.
// Instants are ISO text in UTC, so they compare as strings.
import {recordsToFormat2} from '../../core/migrations/index.js';
import {upgradeRecords} from './upgradeRecords.js';

const required = column => column.notNull();
const key = column => column.primaryKey().notNull();
const ownedBy = parent => column =>
  column.notNull().references(parent).onDelete('cascade');

const index = (db, table, ...columns) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);

const businessTable = (db, name) =>
  db.schema
    .createTable(name)
    .addColumn('businessId', 'text', ownedBy('businesses.id'));

const accounts = db => [
  db.schema
    .createTable('serverSecrets')
    .addColumn('name', 'text', key)
    .addColumn('value', 'text', required),
  db.schema
    .createTable('businesses')
    .addColumn('id', 'text', key)
    .addColumn('epoch', 'text', required)
    .addColumn('counter', 'bigint', required)
    .addColumn('restoredAt', 'bigint'),
  businessTable(db, 'users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('passwordHash', 'text')
    .addColumn('emailProvenAt', 'text')
    .addColumn('memberId', 'text', required)
    .addColumn('role', 'text', required),
  index(db, 'users', 'businessId'),
  db.schema
    .createTable('signIns')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('provenAt', 'text'),
  index(db, 'signIns', 'userId'),
  db.schema
    .createTable('refreshTokens')
    .addColumn('digest', 'text', key)
    .addColumn('signInId', 'text', ownedBy('signIns.id'))
    .addColumn('parentDigest', 'text')
    .addColumn('expiresAt', 'text', required),
  index(db, 'refreshTokens', 'signInId'),
  db.schema
    .createTable('magicLinks')
    .addColumn('digest', 'text', key)
    .addColumn('email', 'text', required)
    .addColumn('expiresAt', 'text', required),
  businessTable(db, 'invites')
    .addColumn('memberId', 'text', key)
    .addColumn('digest', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('expiresAt', 'text', required),
  index(db, 'invites', 'email'),
  index(db, 'invites', 'businessId'),
  // Ids alone, of members, users and businesses that were deleted on purpose.
  db.schema.createTable('departures').addColumn('id', 'text', key),
  db.schema
    .createTable('rateCounts')
    .addColumn('digest', 'text', key)
    .addColumn('count', 'integer', required)
    .addColumn('endsAt', 'bigint', required),
];

const records = db => [
  businessTable(db, 'records')
    .addColumn('type', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('version', 'bigint', required)
    // The position of its last edit, which picks the newer copy after a restore.
    .addColumn('asOf', 'bigint', required)
    .addColumn('parentId', 'text')
    .addColumn('number', 'text')
    .addColumn('removed', 'integer', required)
    .addColumn('size', 'integer', required)
    .addColumn('fields', 'text', required)
    .addPrimaryKeyConstraint('records_key', ['businessId', 'type', 'id']),
  index(db, 'records', 'businessId', 'version').unique(),
  index(db, 'records', 'businessId', 'parentId').where(
    'parentId',
    'is not',
    null,
  ),
  index(db, 'records', 'businessId', 'number').where('number', 'is not', null),
  businessTable(db, 'appliedChanges')
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('appliedChanges_key', ['businessId', 'id']),
  // Records that a phone saw removed by position `asOf`, as it told a restored server.
  businessTable(db, 'removals')
    .addColumn('id', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('asOf', 'bigint', required)
    .addPrimaryKeyConstraint('removals_key', ['businessId', 'id', 'type']),
  businessTable(db, 'links')
    .addColumn('token', 'text', key)
    .addColumn('type', 'text', required)
    .addColumn('recordId', 'text', required),
  index(db, 'links', 'businessId', 'recordId'),
  businessTable(db, 'letterheads')
    .addColumn('digest', 'text', required)
    .addPrimaryKeyConstraint('letterheads_key', ['businessId', 'digest']),
];

export const migrations = {
  '0001-first-release': {
    up: async db => {
      for (const statement of [...accounts(db), ...records(db)]) {
        await statement.execute();
      }
    },
  },
  // The refresh tokens that were revoked from another device, each with why.
  '0002-revoked-tokens': {
    up: async db => {
      await db.schema
        .createTable('revokedTokens')
        .addColumn('digest', 'text', key)
        .addColumn('userId', 'text', ownedBy('users.id'))
        .addColumn('reason', 'text', required)
        .addColumn('expiresAt', 'text', required)
        .execute();
      await index(db, 'revokedTokens', 'userId').execute();
    },
  },
  '0003-format-2': {up: db => upgradeRecords(db, recordsToFormat2)},
};
