/**
 * Entry N holds the statements that take a database from `user_version` N to N + 1.
 * Phones carry unsent work across upgrades: append new entries and never edit a released one.
 */
export const MIGRATIONS: string[][] = [
  [
    `create table clinics (id text primary key, data text not null)`,
    `create table incentiveRates (position integer primary key, data text not null)`,
    `create table providers (
      id text primary key,
      name text as (data ->> 'name') stored,
      data text not null
    )`,
    `create table mhvs (
      id text primary key,
      name text as (data ->> 'name') stored,
      data text not null
    )`,
    `create table patients (
      id text primary key,
      name text as (data ->> 'name') stored,
      householdId text as (data ->> 'householdId') stored,
      data text not null
    )`,
    `create table referrals (
      id text primary key,
      patientId text as (data ->> 'patientId') stored,
      mhvId text as (data ->> 'mhvId') stored,
      status text as (data ->> 'status') stored,
      urgency text as (data ->> 'urgency') stored,
      createdAt text as (data ->> 'createdAt') stored,
      data text not null
    )`,
    `create index referralsByStatus on referrals (status, urgency desc, createdAt)`,
    `create index referralsByPatient on referrals (patientId, status, urgency, createdAt)`,
    `create index referralsByCreatedAt on referrals (createdAt, mhvId, status)`,
    `create table services (
      id text primary key,
      referralId text as (data ->> 'referralId') stored,
      servedAt text as (data ->> 'servedAt') stored,
      followUpDate text as (data ->> 'followUpDate') stored,
      data text not null
    )`,
    `create index servicesByReferral on services (referralId)`,
    `create index servicesByServedAt on services (servedAt)`,
    `create index servicesByFollowUpDate on services (followUpDate)`,
    `create table escalations (
      id text primary key,
      referralId text as (data ->> 'referralId') stored,
      data text not null
    )`,
    `create index escalationsByReferral on escalations (referralId)`,
    `create table meetings (
      id text primary key,
      mhvId text as (data ->> 'mhvId') stored,
      status text as (data ->> 'status') stored,
      date text as (data ->> 'date') stored,
      data text not null
    )`,
    `create index meetingsByStatus on meetings (status, date)`,
    `create index meetingsByDate on meetings (date, mhvId, status)`,
    `create table incomeEntries (
      id text primary key,
      mhvId text as (data ->> 'mhvId') stored,
      sourceType text as (data ->> 'sourceType') stored,
      sourceId text as (data ->> 'sourceId') stored,
      amountBdt real as (data ->> 'amountBdt') stored,
      status text as (data ->> 'status') stored,
      date text as (data ->> 'date') stored,
      data text not null
    )`,
    `create index incomeEntriesByDate on incomeEntries (date)`,
    `create table nameWords (word text primary key) without rowid`,
    `create table patientTerms (
      kind text not null,
      term text not null,
      patientId text not null,
      primary key (kind, term, patientId)
    ) without rowid`,
    `create index patientTermsByPatient on patientTerms (patientId)`,
    `create table referralTerms (
      term text not null,
      referralId text not null,
      primary key (term, referralId)
    ) without rowid`,
    `create table serverCopies (
      collection text not null,
      id text not null,
      data text,
      primary key (collection, id)
    )`,
    `create table staleRecords (
      collection text not null,
      id text not null,
      primary key (collection, id)
    )`,
    `create table outbox (
      sequence integer primary key autoincrement,
      id text not null unique,
      sourceKey text not null,
      authorId text not null,
      state text not null default 'queued'
        check (state in ('queued', 'refused', 'applied', 'conflict')),
      attempts integer not null default 0,
      lastAttemptAt real,
      error text,
      isReleased integer not null default 0,
      isReviewed integer not null default 0,
      confirmedAt text,
      change text not null,
      conflictRecord text
    )`,
    `create index outboxByState on outbox (state)`,
    `create table syncState (
      since text,
      seen text,
      lastSyncAt text,
      isHistoryComplete integer not null default 0
    )`,
    `insert into syncState default values`,
    `create table drafts (
      providerId text not null,
      referralId text not null,
      entity text not null,
      data text not null,
      primary key (providerId, referralId, entity)
    )`,
  ],
];
