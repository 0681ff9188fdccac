import { toComparisonKey } from '../parsing/cells.js';
import type { ProblemCode } from '../schemas.js';
import type { ClassRoster } from './matchQueries.js';

export interface TargetClass {
  id: string;
  name: string;
  isOpen: boolean;
  freeSeatCount: number;
  /** Everyone who is or was enrolled, so that a repeated import does not undo a cancellation. */
  studentIds: Set<string>;
}

/** Keeps "+", which tells B1+ from B1. */
function toClassKey(name: string): string {
  return name.split('+').map(toComparisonKey).join('+');
}

/** Finds a class by name and counts the seats that the import takes. */
export class ClassIndex {
  private readonly classesByKey = new Map<string, TargetClass[]>();

  constructor(rosters: ClassRoster[]) {
    for (const { id, name, closedAt, capacity, activeCount, studentIds } of rosters) {
      const target = {
        id,
        name,
        isOpen: !closedAt,
        freeSeatCount: capacity - activeCount,
        studentIds: new Set(studentIds),
      };
      this.classesByKey.set(toClassKey(name), [...this.getClasses(name), target]);
    }
  }

  /** The class in which to enrol the student, null when the student is in it already, or the problem. */
  findTarget(className: string, studentId: string): TargetClass | ProblemCode | null {
    const classes = this.getClasses(className);
    const openClasses = classes.filter(({ isOpen }) => isOpen);
    const [target, ...otherTargets] = openClasses;
    if ((target ? openClasses : classes).some(({ studentIds }) => studentIds.has(studentId))) return null;
    if (!target) return 'class_not_found';
    if (otherTargets.length > 0) return 'class_ambiguous';
    return target.freeSeatCount > 0 ? target : 'class_full';
  }

  takeSeat(target: TargetClass, studentId: string): void {
    target.freeSeatCount--;
    target.studentIds.add(studentId);
  }

  private getClasses(name: string): TargetClass[] {
    return this.classesByKey.get(toClassKey(name)) ?? [];
  }
}
