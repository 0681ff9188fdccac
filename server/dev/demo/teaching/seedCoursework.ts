import type { RequestContext } from '../../../src/context.js';
import { listLessons, saveLessonRecord } from '../../../src/modules/classes/index.js';
import { shareFile, shareLink } from '../../../src/modules/classMaterials/service.js';
import type { Attachment } from '../../../src/modules/files/index.js';
import { findHomework } from '../../../src/modules/homework/queries.js';
import { saveLessonHomework } from '../../../src/modules/homework/service.js';
import { reviewHomework, submitHomework } from '../../../src/modules/homework/submissionService.js';
import { renderPdf } from '../../../src/pdf/renderPdf.js';
import { getPdfSchool } from '../../../src/pdf/renderUnitPdf.js';
import { addCalendarDays } from '../../../src/values/dates.js';
import { backdateContext, type DemoNetwork } from '../demoNetwork.js';

const SAMPLE_RATE = 8000;
const TONE_SECONDS = 12;

/** The latest lesson's homework comes first. */
const homeworkTexts = ['Workbook page 42, exercises 1 to 4', 'Write five sentences about your weekend'];
const answers = ['1 went, 2 saw, 3 bought, 4 had', '1 went, 2 seen, 3 bought, 4 had'];

/** A WAV file of a quiet tone: 8-bit mono PCM. */
function createToneFile(): Attachment {
  const samples = Buffer.from(
    Array.from({ length: SAMPLE_RATE * TONE_SECONDS }, (_value, index) => 128 + 8 * Math.sin(index / 3)),
  );
  const header = Buffer.from(
    '524946460000000057415645666d74201000000001000100401f0000401f0000010008006461746100000000',
    'hex',
  );
  header.writeUInt32LE(samples.length + 36, 4);
  header.writeUInt32LE(samples.length, 40);
  const content = Buffer.concat([header, samples]);
  return {
    kind: 'audio',
    extension: 'wav',
    name: 'Listening, unit 4.wav',
    contentType: 'audio/wav',
    content,
  };
}

async function createWorksheet(context: RequestContext): Promise<Attachment> {
  const content = await renderPdf({
    school: await getPdfSchool(context),
    language: 'en',
    title: 'Irregular verbs',
    blocks: ['go, went, gone', 'see, saw, seen', 'buy, bought, bought'].map((text) => ({
      type: 'paragraph',
      text,
    })),
  });
  return {
    kind: 'pdf',
    extension: 'pdf',
    name: 'Irregular verbs.pdf',
    contentType: 'application/pdf',
    content,
  };
}

async function seedHomework(context: RequestContext, lessonId: string, ageIndex: number): Promise<void> {
  const links = ageIndex === 0 ? ['https://example.com/past-simple-quiz'] : [];
  await saveLessonHomework(context, lessonId, {
    text: homeworkTexts[ageIndex] ?? '',
    links,
    removedFileIds: [],
  });
  const homework = await findHomework(context, 'lessonId', lessonId);
  if (!homework) return;
  const keys = homework.students.map(({ studentId }) => ({ homeworkId: homework.id, studentId }));
  if (ageIndex === 0) {
    for (const [index, key] of keys.slice(2, 4).entries())
      await submitHomework(context, key, { text: answers[index] });
    return;
  }
  for (const [index, key] of keys.slice(0, 5).entries()) {
    await reviewHomework(context, key, {
      isDone: true,
      comment: index === 0 ? 'Lovely detail. Mind the past tense.' : null,
    });
  }
}

/** Notes, homework and materials in the class of the student login, and in that of the guardian's first child. */
export async function seedCoursework({ schools: [school] }: DemoNetwork): Promise<void> {
  if (!school) return;
  const { context, students } = school;
  const files = [createToneFile(), await createWorksheet(context)];
  const to = addCalendarDays(context.today, -1);
  for (const { id: studentId } of students.slice(0, 2)) {
    const { items } = await listLessons(context, {
      studentId,
      to,
      order: 'desc',
      limit: homeworkTexts.length,
    });
    const [lastLesson] = items;
    if (!lastLesson || lastLesson.isClassClosed) continue;
    for (const [ageIndex, lesson] of [...items.entries()].reverse()) {
      await seedHomework(backdateContext(context, lesson.date, lesson.end), lesson.id, ageIndex);
    }
    const { id, classId, date } = lastLesson;
    await saveLessonRecord(context, id, { note: 'Stopped at exercise 3. Revise the past simple first.' });
    const pastContext = backdateContext(context, date);
    await shareLink(pastContext, classId, {
      title: 'Vocabulary flashcards',
      url: 'https://example.com/flashcards',
    });
    for (const file of files) await shareFile(pastContext, { classId }, file);
  }
}
