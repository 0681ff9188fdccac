import type { SeatRequest } from '../../../modules/enrolments/index.js';
import { toComparisonKey } from '../../../values/words.js';
import type { ClassRoster } from '../matching/matchQueries.js';
import type { KnownPerson } from '../matching/storedRecords.js';
import type { ParsedRow } from '../parsing/rowParser.js';
import type { Problem, ProblemCode } from '../rowSchemas.js';
import type { RowChanges } from './RowChanges.js';

interface TargetClass extends Pick<
  ClassRoster,
  'id' | 'name' | 'closedAt' | 'freeSeatCount' | 'holdingStudentIds'
> {
  activeStudentIds: Set<string>;
  formerStudentIds: Set<string>;
}

/** Keeps "+", which tells B1+ from B1. */
function toClassKey(name: string): string {
  return name.split('+').map(toComparisonKey).join('+');
}

/** Finds each row's class, and counts the seats that the import takes. */
export class SeatPlan {
  readonly enrolments: SeatRequest[] = [];
  private readonly classesByKey = new Map<string, TargetClass[]>();

  constructor(rosters: ClassRoster[]) {
    for (const roster of rosters) {
      const target = {
        ...roster,
        activeStudentIds: new Set(roster.activeStudentIds),
        formerStudentIds: new Set(roster.formerStudentIds),
      };
      this.classesByKey.set(toClassKey(roster.name), [...this.getClasses(roster.name), target]);
    }
  }

  /** The class in which to enrol the student, if any, or the row's problem. It takes no seat. */
  checkRow(
    { className, status }: ParsedRow,
    student: KnownPerson,
    changes: RowChanges,
  ): { target?: TargetClass; problem?: Problem } {
    if (!className || status === 'left') return {};
    const rejectClass = (code: ProblemCode): { problem: Problem } => ({
      problem: { code, field: 'className', value: className },
    });

    const classes = this.getClasses(className);
    if (classes.some(({ activeStudentIds }) => activeStudentIds.has(student.id))) return {};
    const [target, ...otherTargets] = classes.filter(({ closedAt }) => !closedAt);
    if (!target) {
      const hasAttended = classes.some(({ formerStudentIds }) => formerStudentIds.has(student.id));
      return hasAttended ? {} : rejectClass('class_not_found');
    }
    if (otherTargets.length > 0) return rejectClass('class_ambiguous');

    // An outdated sheet must not undo a cancellation or a departure.
    const isReturning = target.formerStudentIds.has(student.id) || student.status === 'left';
    const change = {
      kind: 'restore',
      field: 'className',
      currentValue: null,
      newValue: target.name,
    } as const;
    if (isReturning && !changes.proposeChange(change)) return {};
    if (student.isArchived) return rejectClass('student_archived');
    const hasSeat = target.freeSeatCount > 0 || target.holdingStudentIds.includes(student.id);
    return hasSeat ? { target } : rejectClass('class_full');
  }

  takeSeat(target: TargetClass, studentId: string): void {
    target.activeStudentIds.add(studentId);
    if (!target.holdingStudentIds.includes(studentId)) target.freeSeatCount -= 1;
    this.enrolments.push({ classId: target.id, studentId });
  }

  private getClasses(name: string): TargetClass[] {
    return this.classesByKey.get(toClassKey(name)) ?? [];
  }
}
