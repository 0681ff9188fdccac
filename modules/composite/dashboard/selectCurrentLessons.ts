const LESSON_COUNT = 4;

/** The first lessons that have not ended. Late in the day, the latest ended ones fill the list. */
export function selectCurrentLessons<TLesson extends { endsAt: string }>(
  lessons: TLesson[],
  now: Date,
): TLesson[] {
  const currentIndex = lessons.findIndex(({ endsAt }) => new Date(endsAt) > now);
  const remainingLessons = currentIndex < 0 ? [] : lessons.slice(currentIndex);
  return remainingLessons.length < LESSON_COUNT
    ? lessons.slice(-LESSON_COUNT)
    : remainingLessons.slice(0, LESSON_COUNT);
}
