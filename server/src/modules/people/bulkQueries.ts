import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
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

export interface NewStudent extends NewContact {
  id: string;
  birthDate: string | null;
  address: string | null;
  guardianId: string | null;
}

export async function insertGuardians({ database, unit }: UnitContext, guardians: NewGuardian[]) {
  await sql`
    insert into guardians (unit_id, id, full_name, doc_id, phone, email)
    select ${unit.id}, input.*
    from jsonb_to_recordset(${JSON.stringify(guardians)})
      as input(id uuid, "fullName" text, "docId" text, phone text, email text)`.execute(database);
}

export async function insertStudents({ database, unit, now }: UnitContext, students: NewStudent[]) {
  await sql`
    insert into people (unit_id, kind, created_at, id, full_name, doc_id, phone, email, birth_date, address, guardian_id)
    select ${unit.id}, 'student', ${now}, input.*
    from jsonb_to_recordset(${JSON.stringify(students)}) as input(
      id uuid, "fullName" text, "docId" text, phone text, email text, "birthDate" date, address text, "guardianId" uuid)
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
