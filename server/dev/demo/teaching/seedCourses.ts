import type { RequestContext } from '../../../src/context.js';
import { listClasses } from '../../../src/modules/classes/service.js';
import { applyCourse } from '../../../src/modules/courses/classService.js';
import { changeCoursePrice } from '../../../src/modules/courses/priceService.js';
import type { Course } from '../../../src/modules/courses/schemas.js';
import { createCourse, updateCourse } from '../../../src/modules/courses/service.js';
import { listCatalogueItems } from '../../../src/modules/orders/catalogue/catalogueService.js';
import { addCalendarDays } from '../../../src/values/dates.js';
import { backdateByDays, type DemoNetwork } from '../demoNetwork.js';

/** Each course is followed by the one before it in this list. */
const profiles = [
  {
    level: 'C1',
    bookTitle: 'Boardroom English',
    price: 2880,
    themes: ['Negotiating', 'Presenting data', 'Nuance and tone', 'Debate', 'Academic writing'],
  },
  {
    level: 'B2',
    bookTitle: 'Horizons B2',
    price: 2520,
    themes: ['News and media', 'Careers', 'The environment', 'Crime and justice', 'Science', 'The arts'],
    className: 'English Morning B2',
  },
  {
    level: 'B1',
    bookTitle: 'Horizons B1',
    price: 2280,
    themes: ['Life stories', 'Travel', 'Work and study', 'Health', 'Technology', 'Plans and hopes'],
  },
];

const lessonKinds = ['vocabulary', 'grammar', 'listening', 'reading', 'speaking', 'writing', 'review'];

const assessments = [
  { title: 'Progress test', weight: 1, lessonNumber: 12 },
  { title: 'Oral exam', weight: 1, lessonNumber: 28 },
  { title: 'Final exam', weight: 2, lessonNumber: null },
];

async function seedPrices(context: RequestContext, courseId: string, currentAmount: number): Promise<void> {
  for (const [daysAgo, amount] of [
    [380, currentAmount - 180],
    [100, currentAmount],
  ] as const) {
    await changeCoursePrice(backdateByDays(context, daysAgo + 10), courseId, {
      startDate: addCalendarDays(context.today, -daysAgo),
      price: { billingMode: 'course', tuitionAmount: String(amount), installmentCount: 6 },
    });
  }
}

async function tieClass(context: RequestContext, className: string, course: Course): Promise<void> {
  const { items } = await listClasses(context, { status: 'running', search: className, limit: 1 });
  if (items[0]) await applyCourse(context, items[0].id, course);
}

/** The franchisor's published English courses, with the first school's prices. */
export async function seedCourses({ franchisorContext, schools: [school] }: DemoNetwork): Promise<void> {
  const context = backdateByDays(franchisorContext, 400);
  const { items: books } = await listCatalogueItems(context, { limit: 50 });
  let nextCourseId: string | undefined;
  for (const { level, bookTitle, price, themes, className } of profiles) {
    const { id } = await createCourse(context, {
      name: `English ${level}`,
      language: 'English',
      level,
      hours: 60,
      topics: themes.flatMap((theme) => lessonKinds.map((kind) => `${theme}: ${kind}`)),
      assessments,
      ...(!className && { passingGrade: 7, minimumAttendancePct: 75 }),
      catalogueItemIds: books.filter((book) => book.title === bookTitle).map((book) => book.id),
      nextCourseId,
    });
    const course = await updateCourse(context, id, { published: true });
    nextCourseId = id;
    if (!school) continue;
    await seedPrices(school.context, id, price);
    if (className) await tieClass(school.context, className, course);
  }
}
