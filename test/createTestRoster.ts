/** A lesson that started at 18:00 in São Paulo on 8 January 2024, with no marks. */
export function createTestRoster(studentNames: string[], overrides = {}) {
  return {
    id: 'lesson-1',
    className: 'English B1',
    teacherName: 'Marta Lopes',
    date: '2024-01-08',
    start: '18:00',
    end: '19:30',
    startsAt: '2024-01-08T21:00:00.000Z',
    endsAt: '2024-01-08T22:30:00.000Z',
    status: 'scheduled',
    isClassClosed: false,
    isPrivate: false,
    allowedActions: [],
    isTeacherReplaced: false,
    topic: null,
    note: null,
    students: studentNames.map((fullName) => ({
      studentId: fullName,
      fullName,
      mark: null,
      updatedAt: null,
      joinedOn: null,
      previousAbsenceCount: 0,
    })),
    guests: [],
    acceptsGuests: false,
    refusedStudentIds: [],
    refusedGuestIds: [],
    ...overrides,
  };
}
