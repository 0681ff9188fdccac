export const LESSON_COUNT = 10;
export const CANCELLATION_FEE_PCT = 10;
/** In cents. Each is divisible by every count of remaining lessons, so the model never rounds. */
export const classPrices = [252_000, 504_000];

function sumPrices(lessons) {
  return lessons.reduce((total, { price }) => total + price, 0);
}

function calculateCharge({ lessons, lastIndex, settlement }) {
  const billedLessons = lessons.filter(({ pauseBilling }) => pauseBilling !== 'waive');
  if (settlement?.mode === 'full_amount') return sumPrices(billedLessons);
  if (settlement?.mode === 'due_to_date') return settlement.dueAmount;
  const takenAmount = sumPrices(billedLessons.filter(({ index }) => index <= lastIndex));
  if (takenAmount === 0) return 0;
  return takenAmount + ((sumPrices(billedLessons) - takenAmount) * CANCELLATION_FEE_PCT) / 100;
}

/** One student in two classes with the same dates, as a table of lessons. It knows no invoice or installment. */
export class EnrolmentModel {
  /** The index of the first lesson that has not been held. */
  nextIndex = 0;
  paidAmount = 0;
  /** The enrolment that is running, through all its transfers. */
  current = null;
  ended = [];

  enrolStudent(classIndex) {
    const lessonCount = LESSON_COUNT - this.nextIndex;
    const lessons = Array.from({ length: lessonCount }, (_, offset) => ({
      index: this.nextIndex + offset,
      classIndex,
      price: classPrices[classIndex] / lessonCount,
    }));
    this.current = { lessons, lastIndex: Infinity, transfer: null, isTransferred: false };
  }

  listLessons(firstIndex, lastIndex = Infinity) {
    return this.current.lessons.filter(({ index }) => index >= firstIndex && index <= lastIndex);
  }

  hasScheduledChange() {
    return this.current.transfer !== null || this.current.lastIndex !== Infinity;
  }

  undoChange() {
    for (const { index, classIndex, price } of this.current.transfer?.previousLessons ?? []) {
      Object.assign(this.listLessons(index)[0], { classIndex, price });
    }
    Object.assign(this.current, { lastIndex: Infinity, settlement: null, transfer: null });
  }

  /** Returns the index of the new class. */
  transferStudent(firstIndex, appliesPriceDifference) {
    this.undoChange();
    const lessons = this.listLessons(firstIndex);
    const classIndex = 1 - lessons[0].classIndex;
    this.current.transfer = { firstIndex, previousLessons: structuredClone(lessons) };
    for (const lesson of lessons) {
      lesson.classIndex = classIndex;
      if (appliesPriceDifference) lesson.price = classPrices[classIndex] / LESSON_COUNT;
    }
    return classIndex;
  }

  /** `settlement.dueAmount` is the sum of the installments due by the last day, before the leaving. */
  leaveClass(lastIndex, settlement) {
    this.undoChange();
    Object.assign(this.current, { lastIndex, settlement });
    this.applyDueChange();
  }

  holdNextLesson(isPresent) {
    const lesson = this.listRosterLessons().find(({ index }) => index === this.nextIndex);
    if (lesson) lesson.isPresent = isPresent;
    this.nextIndex++;
    if (this.current) this.applyDueChange();
  }

  applyDueChange() {
    if (this.current.transfer?.firstIndex < this.nextIndex) {
      Object.assign(this.current, { transfer: null, isTransferred: true });
    }
    if (this.current.lastIndex < this.nextIndex) {
      this.ended.push(this.current);
      this.current = null;
    }
  }

  listEnrolments() {
    return this.current ? [...this.ended, this.current] : this.ended;
  }

  listRosterLessons() {
    return this.listEnrolments().flatMap(({ lessons, lastIndex }) =>
      lessons.filter(({ index, pauseBilling }) => index <= lastIndex && !pauseBilling),
    );
  }

  /** Negative for credit. */
  getOwedAmount() {
    return (
      this.listEnrolments().reduce((total, enrolment) => total + calculateCharge(enrolment), 0) -
      this.paidAmount
    );
  }

  getAttendancePct(classIndex) {
    const heldLessons = this.listRosterLessons().filter(
      (lesson) => lesson.classIndex === classIndex && lesson.index < this.nextIndex,
    );
    if (heldLessons.length === 0) return null;
    return (
      Math.round((1000 * heldLessons.filter(({ isPresent }) => isPresent).length) / heldLessons.length) / 10
    );
  }
}
