import { createSqlMigration } from './sql-migration';

// Each secondary index has a predicate that is always true. Without one, a planner that lacks
// statistics picks the index for a primary key lookup and scans all of the clinic's rows.
export const recordsMigration = createSqlMigration(`
  create table patients (
    clinic_id record_id not null references clinics,
    id record_id not null,
    name text not null,
    age_years integer not null check (age_years between 0 and 120),
    sex text not null check (sex in ('male', 'female', 'other')),
    village text not null,
    household_id text not null,
    phone text,
    primary key (clinic_id, id)
  );

  create table reported_ages (
    clinic_id record_id not null,
    patient_id record_id not null,
    age_years integer not null,
    primary key (clinic_id, patient_id),
    foreign key (clinic_id, patient_id) references patients
  );

  -- For a patient who did not arrive by intake, the first age counts as the reported one.
  create function keep_reported_age() returns trigger language plpgsql as $$
  begin
    insert into reported_ages values (old.clinic_id, old.id, old.age_years) on conflict do nothing;
    return null;
  end $$;

  create trigger keep_reported_age after update on patients
    for each row when (old.age_years <> new.age_years) execute function keep_reported_age();

  create table referrals (
    clinic_id record_id not null,
    id record_id not null,
    patient_id record_id not null,
    mhv_id record_id not null,
    created_at instant not null default now(),
    reason text not null,
    visit_notes text,
    symptoms text_list not null default '{}',
    vitals jsonb not null default '{}' check (
      vitals - array['tempC', 'bpSys', 'bpDia', 'pulse'] = '{}'
      and not vitals @? 'strict $.* ? (
        @.type() != "null" && (@.type() != "number" || @ < 0 || @ > 1000)
      )'
    ),
    urgency text not null default 'routine' check (urgency in ('routine', 'urgent')),
    status text not null default 'pending'
      check (status in ('pending', 'approved', 'rejected', 'served', 'escalated')),
    reject_reason text,
    decided_at instant,
    decided_by record_id references providers,
    version integer not null default 1 check (version >= 1),
    updated_at instant not null default now(),
    primary key (clinic_id, id),
    foreign key (clinic_id, patient_id) references patients,
    foreign key (clinic_id, mhv_id) references mhvs
  );
  create index on referrals (clinic_id, patient_id) where patient_id is not null;

  create table services (
    clinic_id record_id not null,
    id record_id not null,
    referral_id record_id not null,
    provider_id record_id not null references providers,
    applied boolean not null default true,
    complaint text not null,
    diagnosis_code text,
    diagnosis_text text not null,
    treatment text not null,
    medicines jsonb not null default '[]' check (
      medicines = jsonb_path_query_array(medicines, 'strict $[*] ? (
        @.name.type() == "string" && @.dose.type() == "string"
        && @.days == @.days.floor() && @.days >= 1 && @.days <= 90
      )')
    ),
    advice text,
    follow_up_date calendar_date,
    served_at instant not null default now(),
    primary key (clinic_id, id),
    foreign key (clinic_id, referral_id) references referrals
  );
  create index on services (clinic_id, referral_id) where referral_id is not null;

  create table escalations (
    clinic_id record_id not null,
    id record_id not null,
    referral_id record_id not null,
    provider_id record_id not null references providers,
    applied boolean not null default true,
    emergency boolean not null,
    reason text not null,
    provisional_diagnosis text not null,
    pretransfer_treatment text,
    transport_arranged boolean not null,
    created_at instant not null default now(),
    primary key (clinic_id, id),
    foreign key (clinic_id, referral_id) references referrals
  );
  create index on escalations (clinic_id, referral_id) where referral_id is not null;

  create table meetings (
    clinic_id record_id not null,
    id record_id not null,
    mhv_id record_id not null,
    created_at instant not null default now(),
    date calendar_date not null,
    village text not null,
    topic text not null,
    attendees integer not null check (attendees >= 0),
    duration_min integer not null check (duration_min >= 0),
    notes text,
    status approval_status not null default 'pending',
    decision_reason text,
    decided_at instant,
    decided_by record_id references providers,
    decision_id record_id,
    version integer not null default 1 check (version >= 1),
    primary key (clinic_id, id),
    foreign key (clinic_id, mhv_id) references mhvs
  );

  create table income_entries (
    clinic_id record_id not null,
    id text collate "C" not null check (id = source_type || ':' || source_id),
    mhv_id record_id not null,
    source_type source_type not null,
    source_id record_id not null,
    amount_bdt bdt_amount,
    status approval_status not null default 'pending',
    date calendar_date not null,
    primary key (clinic_id, id),
    foreign key (clinic_id, mhv_id) references mhvs
  );
`);
