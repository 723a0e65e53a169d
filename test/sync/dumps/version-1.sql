CREATE TABLE clinics (id text primary key, data text not null);
CREATE TABLE incentiveRates (position integer primary key, data text not null);
CREATE TABLE providers (
      id text primary key,
      name text as (data ->> 'name') stored,
      data text not null
    );
CREATE TABLE mhvs (
      id text primary key,
      name text as (data ->> 'name') stored,
      data text not null
    );
CREATE TABLE patients (
      id text primary key,
      name text as (data ->> 'name') stored,
      householdId text as (data ->> 'householdId') stored,
      data text not null
    );
CREATE TABLE referrals (
      id text primary key,
      patientId text as (data ->> 'patientId') stored,
      mhvId text as (data ->> 'mhvId') stored,
      status text as (data ->> 'status') stored,
      urgency text as (data ->> 'urgency') stored,
      createdAt text as (data ->> 'createdAt') stored,
      data text not null
    );
CREATE INDEX referralsByStatus on referrals (status, urgency desc, createdAt);
CREATE INDEX referralsByPatient on referrals (patientId, status, urgency, createdAt);
CREATE INDEX referralsByCreatedAt on referrals (createdAt, mhvId, status);
CREATE TABLE services (
      id text primary key,
      referralId text as (data ->> 'referralId') stored,
      servedAt text as (data ->> 'servedAt') stored,
      followUpDate text as (data ->> 'followUpDate') stored,
      data text not null
    );
CREATE INDEX servicesByReferral on services (referralId);
CREATE INDEX servicesByServedAt on services (servedAt);
CREATE INDEX servicesByFollowUpDate on services (followUpDate);
CREATE TABLE escalations (
      id text primary key,
      referralId text as (data ->> 'referralId') stored,
      data text not null
    );
CREATE INDEX escalationsByReferral on escalations (referralId);
CREATE TABLE meetings (
      id text primary key,
      mhvId text as (data ->> 'mhvId') stored,
      status text as (data ->> 'status') stored,
      date text as (data ->> 'date') stored,
      data text not null
    );
CREATE INDEX meetingsByStatus on meetings (status, date);
CREATE INDEX meetingsByDate on meetings (date, mhvId, status);
CREATE TABLE incomeEntries (
      id text primary key,
      mhvId text as (data ->> 'mhvId') stored,
      sourceType text as (data ->> 'sourceType') stored,
      sourceId text as (data ->> 'sourceId') stored,
      amountBdt real as (data ->> 'amountBdt') stored,
      status text as (data ->> 'status') stored,
      date text as (data ->> 'date') stored,
      data text not null
    );
CREATE INDEX incomeEntriesByDate on incomeEntries (date);
CREATE TABLE nameWords (word text primary key) without rowid;
CREATE TABLE patientTerms (
      kind text not null,
      term text not null,
      patientId text not null,
      primary key (kind, term, patientId)
    ) without rowid;
CREATE INDEX patientTermsByPatient on patientTerms (patientId);
CREATE TABLE referralTerms (
      term text not null,
      referralId text not null,
      primary key (term, referralId)
    ) without rowid;
CREATE TABLE serverCopies (
      collection text not null,
      id text not null,
      data text,
      primary key (collection, id)
    );
CREATE TABLE staleRecords (
      collection text not null,
      id text not null,
      primary key (collection, id)
    );
CREATE TABLE outbox (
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
    );
CREATE INDEX outboxByState on outbox (state);
CREATE TABLE syncState (
      since text,
      seen text,
      lastSyncAt text,
      isHistoryComplete integer not null default 0
    );
CREATE TABLE drafts (
      providerId text not null,
      referralId text not null,
      entity text not null,
      data text not null,
      primary key (providerId, referralId, entity)
    );
insert into clinics (id, data) values ('clinic-1', '{"id":"clinic-1","name":"বানিয়াপাড়া কমিউনিটি ক্লিনিক","union":"চরপাড়া","upazila":"সদর","uhcName":"সদর উপজেলা স্বাস্থ্য কমপ্লেক্স"}');
insert into incentiveRates (position, data) values (0, '{"sourceType":"referral","amountBdt":50,"effectiveFrom":"2020-01-01"}');
insert into incentiveRates (position, data) values (1, '{"sourceType":"meeting","amountBdt":100,"effectiveFrom":"2020-01-01"}');
insert into providers (id, data) values ('provider-1', '{"id":"provider-1","name":"নাসরিন আক্তার"}');
insert into providers (id, data) values ('provider-2', '{"id":"provider-2","name":"কামাল হোসেন"}');
insert into mhvs (id, data) values ('mhv-1', '{"id":"mhv-1","name":"সালমা বেগম","phone":"+8801300000101","clinicId":"clinic-1","villages":["পূর্বপাড়া"],"active":true}');
insert into patients (id, data) values ('patient-1', '{"id":"patient-1","clinicId":"clinic-1","name":"রহিমা খাতুন","ageYears":26,"sex":"female","village":"পূর্বপাড়া","householdId":"HH-0412","phone":null}');
insert into referrals (id, data) values ('referral-1', '{"id":"referral-1","patientId":"patient-1","mhvId":"mhv-1","clinicId":"clinic-1","createdAt":"2027-01-10T03:00:00.000Z","reason":"তিন দিন ধরে জ্বর","visitNotes":null,"symptoms":["জ্বর"],"vitals":{"tempC":38.5},"urgency":"routine","status":"escalated","rejectReason":null,"decidedAt":"2027-01-10T05:00:00.000Z","decidedBy":"provider-1","version":4,"updatedAt":"2027-01-10T05:00:00.000Z"}');
insert into referrals (id, data) values ('referral-2', '{"id":"referral-2","patientId":"patient-1","mhvId":"mhv-1","clinicId":"clinic-1","createdAt":"2027-01-10T03:00:00.000Z","reason":"তিন দিন ধরে জ্বর","visitNotes":null,"symptoms":["জ্বর"],"vitals":{"tempC":38.5},"urgency":"routine","status":"rejected","rejectReason":"তথ্য মেলেনি","decidedAt":"2027-01-10T05:00:00.000Z","decidedBy":"provider-1","version":2,"updatedAt":"2027-01-10T05:00:00.000Z"}');
insert into services (id, data) values ('41115b18-93b3-461e-9267-f6b34d1fd60d', '{"id":"41115b18-93b3-461e-9267-f6b34d1fd60d","clinicId":"clinic-1","providerId":"provider-1","applied":true,"referralId":"referral-1","complaint":"জ্বর ও গলা ব্যথা","diagnosisCode":null,"diagnosisText":"সর্দি-জ্বর","treatment":"ওষুধ দেওয়া হয়েছে","medicines":[{"name":"Paracetamol 500 mg","dose":"1+1+1","days":5}],"advice":null,"followUpDate":null,"servedAt":"2027-01-10T05:00:00.000Z"}');
insert into escalations (id, data) values ('0d56e2b1-0070-43ff-b9d6-8b3383c13508', '{"id":"0d56e2b1-0070-43ff-b9d6-8b3383c13508","clinicId":"clinic-1","providerId":"provider-1","applied":true,"referralId":"referral-1","emergency":true,"reason":"শ্বাসকষ্ট বাড়ছে","provisionalDiagnosis":"নিউমোনিয়া","pretransferTreatment":null,"transportArranged":true,"createdAt":"2027-01-10T05:00:00.000Z"}');
insert into meetings (id, data) values ('meeting-1', '{"id":"meeting-1","mhvId":"mhv-1","clinicId":"clinic-1","createdAt":"2027-01-10T03:00:00.000Z","date":"2027-01-09","village":"পূর্বপাড়া","topic":"শিশুর টিকা","attendees":12,"durationMin":45,"notes":null,"status":"approved","decisionReason":null,"decidedAt":"2027-01-10T05:00:00.000Z","decidedBy":"provider-1","decisionId":"dd653bd3-67dd-4f9a-ab2a-93671614483b","version":2}');
insert into incomeEntries (id, data) values ('referral:referral-1', '{"id":"referral:referral-1","clinicId":"clinic-1","mhvId":"mhv-1","sourceType":"referral","sourceId":"referral-1","amountBdt":50,"status":"approved","date":"2027-01-10"}');
insert into incomeEntries (id, data) values ('referral:referral-2', '{"id":"referral:referral-2","clinicId":"clinic-1","mhvId":"mhv-1","sourceType":"referral","sourceId":"referral-2","amountBdt":50,"status":"disapproved","date":"2027-01-10"}');
insert into incomeEntries (id, data) values ('meeting:meeting-1', '{"id":"meeting:meeting-1","clinicId":"clinic-1","mhvId":"mhv-1","sourceType":"meeting","sourceId":"meeting-1","amountBdt":100,"status":"approved","date":"2027-01-09"}');
insert into nameWords (word) values ('খাতুন');
insert into nameWords (word) values ('রহিমা');
insert into patientTerms (kind, term, patientId) values ('id', '0412', 'patient-1');
insert into patientTerms (kind, term, patientId) values ('id', '1', 'patient-1');
insert into patientTerms (kind, term, patientId) values ('id', '412', 'patient-1');
insert into patientTerms (kind, term, patientId) values ('id', 'hh0412', 'patient-1');
insert into patientTerms (kind, term, patientId) values ('id', 'patient1', 'patient-1');
insert into patientTerms (kind, term, patientId) values ('name', 'খাতুন', 'patient-1');
insert into patientTerms (kind, term, patientId) values ('name', 'রহিমা', 'patient-1');
insert into referralTerms (term, referralId) values ('1', 'referral-1');
insert into referralTerms (term, referralId) values ('2', 'referral-2');
insert into referralTerms (term, referralId) values ('ferral1', 'referral-1');
insert into referralTerms (term, referralId) values ('ferral2', 'referral-2');
insert into serverCopies (collection, id, data) values ('referrals', 'referral-1', '{"id":"referral-1","patientId":"patient-1","mhvId":"mhv-1","clinicId":"clinic-1","createdAt":"2027-01-10T03:00:00.000Z","reason":"তিন দিন ধরে জ্বর","visitNotes":null,"symptoms":["জ্বর"],"vitals":{"tempC":38.5},"urgency":"routine","status":"pending","rejectReason":null,"decidedAt":null,"decidedBy":null,"version":1,"updatedAt":"2027-01-10T03:00:00.000Z"}');
insert into serverCopies (collection, id, data) values ('incomeEntries', 'referral:referral-1', NULL);
insert into serverCopies (collection, id, data) values ('services', '41115b18-93b3-461e-9267-f6b34d1fd60d', NULL);
insert into serverCopies (collection, id, data) values ('escalations', '0d56e2b1-0070-43ff-b9d6-8b3383c13508', NULL);
insert into serverCopies (collection, id, data) values ('referrals', 'referral-2', '{"id":"referral-2","patientId":"patient-1","mhvId":"mhv-1","clinicId":"clinic-1","createdAt":"2027-01-10T03:00:00.000Z","reason":"তিন দিন ধরে জ্বর","visitNotes":null,"symptoms":["জ্বর"],"vitals":{"tempC":38.5},"urgency":"routine","status":"pending","rejectReason":null,"decidedAt":null,"decidedBy":null,"version":1,"updatedAt":"2027-01-10T03:00:00.000Z"}');
insert into serverCopies (collection, id, data) values ('incomeEntries', 'referral:referral-2', NULL);
insert into serverCopies (collection, id, data) values ('meetings', 'meeting-1', '{"id":"meeting-1","mhvId":"mhv-1","clinicId":"clinic-1","createdAt":"2027-01-10T03:00:00.000Z","date":"2027-01-09","village":"পূর্বপাড়া","topic":"শিশুর টিকা","attendees":12,"durationMin":45,"notes":null,"status":"pending","decisionReason":null,"decidedAt":null,"decidedBy":null,"decisionId":null,"version":1}');
insert into serverCopies (collection, id, data) values ('incomeEntries', 'meeting:meeting-1', NULL);
insert into outbox (sequence, id, sourceKey, authorId, state, attempts, lastAttemptAt, error, isReleased, isReviewed, confirmedAt, change, conflictRecord) values (1, '173c375a-4b4a-462b-a7da-c71bc9a2644e', 'referral:referral-1', 'provider-1', 'queued', 0, NULL, NULL, 0, 0, NULL, '{"id":"173c375a-4b4a-462b-a7da-c71bc9a2644e","recordId":"referral-1","baseVersion":1,"createdAt":"2027-01-10T05:00:00.000Z","entity":"referral","op":"update","payload":{"from":"pending","status":"approved"}}', NULL);
insert into outbox (sequence, id, sourceKey, authorId, state, attempts, lastAttemptAt, error, isReleased, isReviewed, confirmedAt, change, conflictRecord) values (2, '41115b18-93b3-461e-9267-f6b34d1fd60d', 'referral:referral-1', 'provider-1', 'queued', 0, NULL, NULL, 0, 0, NULL, '{"id":"41115b18-93b3-461e-9267-f6b34d1fd60d","recordId":"41115b18-93b3-461e-9267-f6b34d1fd60d","baseVersion":2,"createdAt":"2027-01-10T05:00:00.000Z","entity":"service","op":"create","payload":{"from":"approved","referralId":"referral-1","complaint":"জ্বর ও গলা ব্যথা","diagnosisCode":null,"diagnosisText":"সর্দি-জ্বর","treatment":"ওষুধ দেওয়া হয়েছে","medicines":[{"name":"Paracetamol 500 mg","dose":"1+1+1","days":5}],"advice":null,"followUpDate":null}}', NULL);
insert into outbox (sequence, id, sourceKey, authorId, state, attempts, lastAttemptAt, error, isReleased, isReviewed, confirmedAt, change, conflictRecord) values (3, '0d56e2b1-0070-43ff-b9d6-8b3383c13508', 'referral:referral-1', 'provider-1', 'queued', 0, NULL, NULL, 0, 0, NULL, '{"id":"0d56e2b1-0070-43ff-b9d6-8b3383c13508","recordId":"0d56e2b1-0070-43ff-b9d6-8b3383c13508","baseVersion":3,"createdAt":"2027-01-10T05:00:00.000Z","entity":"escalation","op":"create","payload":{"from":"served","referralId":"referral-1","emergency":true,"reason":"শ্বাসকষ্ট বাড়ছে","provisionalDiagnosis":"নিউমোনিয়া","pretransferTreatment":null,"transportArranged":true}}', NULL);
insert into outbox (sequence, id, sourceKey, authorId, state, attempts, lastAttemptAt, error, isReleased, isReviewed, confirmedAt, change, conflictRecord) values (4, '4b02b7a0-98aa-4df5-a338-077d6f083c58', 'referral:referral-2', 'provider-1', 'queued', 0, NULL, NULL, 0, 0, NULL, '{"id":"4b02b7a0-98aa-4df5-a338-077d6f083c58","recordId":"referral-2","baseVersion":1,"createdAt":"2027-01-10T05:00:00.000Z","entity":"referral","op":"update","payload":{"from":"pending","status":"rejected","rejectReason":"তথ্য মেলেনি"}}', NULL);
insert into outbox (sequence, id, sourceKey, authorId, state, attempts, lastAttemptAt, error, isReleased, isReviewed, confirmedAt, change, conflictRecord) values (5, 'dd653bd3-67dd-4f9a-ab2a-93671614483b', 'meeting:meeting-1', 'provider-1', 'queued', 0, NULL, NULL, 0, 0, NULL, '{"id":"dd653bd3-67dd-4f9a-ab2a-93671614483b","recordId":"meeting-1","baseVersion":1,"createdAt":"2027-01-10T05:00:00.000Z","entity":"meeting","op":"update","payload":{"from":"pending","status":"approved"}}', NULL);
insert into syncState (since, seen, lastSyncAt, isHistoryComplete) values ('4', '4', '2027-01-10T05:00:00.000Z', 1);
pragma user_version = 1;
