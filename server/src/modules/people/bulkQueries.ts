import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { PersonKind, PersonStatus } from '../../database/schema.generated.js';
import type { GuardianLink } from './familyQueries.js';

export interface NewContact {
  fullName: string;
  docId: string | null;
  /** E.164. */
  phone: string | null;
  email: string | null;
}

export interface NewGuardian extends NewContact {
  id: string;
}

export interface PersonDetails extends NewContact {
  id: string;
  kind: PersonKind;
  status: PersonStatus;
  birthDate: string | null;
  address: string | null;
  /** The guardian to whom new invoices go. */
  guardianId: string | null;
}

// These upserts find each row by its primary key. An UPDATE that joins the input can get a quadratic plan
// while the table's statistics are older than the previous import.

export async function upsertGuardians({ database, unit }: UnitContext, guardians: NewGuardian[]) {
  await sql`
    insert into guardians (unit_id, id, full_name, doc_id, phone, email)
    select ${unit.id}, input.*
    from jsonb_to_recordset(${JSON.stringify(guardians)})
      as input(id uuid, "fullName" text, "docId" text, phone text, email text)
    on conflict (unit_id, id) do update
      set (full_name, doc_id, phone, email) = (excluded.full_name, excluded.doc_id, excluded.phone, excluded.email)
  `.execute(database);
}

export async function upsertPeople({ database, unit, now }: UnitContext, people: PersonDetails[]) {
  const keys = [
    'id',
    'kind',
    'status',
    'fullName',
    'docId',
    'phone',
    'email',
    'birthDate',
    'address',
    'guardianId',
  ];
  await sql`
    insert into people (
      unit_id, created_at, id, kind, status, full_name, doc_id, phone, email, birth_date, address, guardian_id)
    select ${unit.id}, ${now}, input.*
    from jsonb_to_recordset(${JSON.stringify(people, keys)}) as input(
      id uuid, kind person_kind, status person_status, "fullName" text, "docId" text, phone text, email text,
      "birthDate" date, address text, "guardianId" uuid)
    on conflict (unit_id, id) do update
      set (status, full_name, doc_id, phone, email, birth_date, address, guardian_id) = (
        excluded.status, excluded.full_name, excluded.doc_id, excluded.phone, excluded.email,
        excluded.birth_date, excluded.address, excluded.guardian_id)
  `.execute(database);
}

/** An existing link gains a missing relationship and `pays`, and loses neither. */
export async function insertGuardianLinks({ database, unit }: UnitContext, links: GuardianLink[]) {
  await sql`
    insert into student_guardians as link (unit_id, student_id, guardian_id, relationship, pays)
    select ${unit.id}, "studentId", "guardianId", min(relationship), bool_or(pays)
    from jsonb_to_recordset(${JSON.stringify(links)})
      as input("studentId" uuid, "guardianId" uuid, relationship guardian_relationship, pays boolean)
    group by "studentId", "guardianId"
    on conflict (student_id, guardian_id) do update
      set relationship = coalesce(link.relationship, excluded.relationship), pays = link.pays or excluded.pays
  `.execute(database);
}
