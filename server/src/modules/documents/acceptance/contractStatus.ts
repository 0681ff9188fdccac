import { sql } from 'kysely';
import { enrolmentPayerId } from '../../enrolments/index.js';
import type { ContractStatus } from './schemas.js';

// These fragments read rows of `documents`, `contracts`, `enrolments` and `people`.

const laterContracts = sql`
  select from documents as later
  join contracts as later_contract on later_contract.id = later.id
  left join enrolments as later_enrolment on later_enrolment.id = later.enrolment_id
  where later.student_id = documents.student_id and later.template_id = documents.template_id
    and later_contract.sequence > contracts.sequence`;

const isSameEnrolment = sql`later.enrolment_id is not distinct from documents.enrolment_id`;

const hasAcceptedReplacement = sql`exists (${laterContracts}
  and (${isSameEnrolment} or later_enrolment.transferred_from_enrolment_id = documents.enrolment_id)
  and later_contract.accepted_at is not null and later_contract.voided_at is null
  and later_enrolment.voided_at is null)`;

/**
 * Derived, so it follows every way in which an enrolment ends, moves or is restored. An accepted contract stays in
 * force until its replacement is accepted.
 */
export const contractStatus = sql<ContractStatus | null>`case
  when contracts.id is null then null
  when contracts.voided_at is not null or enrolments.voided_at is not null then 'void'
  when contracts.accepted_at is not null then case when ${hasAcceptedReplacement} then 'superseded' else 'accepted' end
  when enrolments.transferred_to_class_id is not null or exists (${laterContracts} and ${isSameEnrolment})
    then 'superseded'
  when enrolments.status = 'cancelled' then 'void'
  else 'awaiting' end`;

/** The school is waiting for it. The first line matches a partial index of `contracts`. */
export const isUnacceptedContract = sql<boolean>`(
  contracts.accepted_at is null and contracts.voided_at is null and not contracts.is_legacy
  and coalesce(enrolments.status = 'active', people.archived_at is null) and ${contractStatus} = 'awaiting')`;

/** The payer that a contract generated now would name. */
export const currentPayerId = sql<string>`coalesce(${enrolmentPayerId}, people.payer_id)`;
