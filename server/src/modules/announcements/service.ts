import { assertPermission, hasPermission } from '../../access/roles.js';
import type { RequestContext } from '../../context.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { enqueueJob } from '../../jobs/defineJob.js';
import { getClass } from '../classes/index.js';
import { deleteFiles, openFile, storeFile, type FileStream, type StoredFile } from '../files/index.js';
import { withdrawNotifications } from '../notifications/index.js';
import { countAudienceStudents, findAudienceReach, type Target } from './audienceQueries.js';
import { deliverAnnouncementJob, deliverBatch, publishAnnouncementChange } from './deliveryService.js';
import {
  deleteAnnouncementRow,
  findAnnouncement,
  findAnnouncements,
  findAnnouncementStudents,
  getEventKey,
  insertAnnouncement,
  type AnnouncementRow,
} from './queries.js';
import type {
  Announcement,
  AnnouncementPreview,
  AnnouncementQuery,
  AnnouncementStudent,
  AudienceInput,
  CreateAnnouncementInput,
} from './schemas.js';

/** A job can outrun `studentCount`, which was counted before it started. */
const MAX_UNFINISHED_PROGRESS = 0.99;

function canDelete({ actor }: RequestContext, { audience, authorUserId }: AnnouncementRow): boolean {
  if (audience === 'network') return hasPermission(actor, 'network.manage');
  return authorUserId === actor.userId || hasPermission(actor, 'announcements.sendToUnit');
}

function toAnnouncement(context: RequestContext, row: AnnouncementRow): Announcement {
  const { fileName, contentType, recipientCount, readCount } = row;
  const progress = row.finishedAt
    ? 1
    : Math.min(row.processedStudentCount / row.studentCount, MAX_UNFINISHED_PROGRESS);
  return {
    ...row,
    attachment: fileName && contentType ? { name: fileName, contentType } : null,
    delivery: hasPermission(context.actor, 'announcements.send')
      ? { progress, recipientCount, readCount }
      : null,
    allowedActions: canDelete(context, row) ? ['delete'] : [],
  };
}

async function getAnnouncementRow(context: RequestContext, id: string): Promise<AnnouncementRow> {
  const row = await findAnnouncement(context, id);
  if (!row) throw new NotFoundError('announcement', id);
  return row;
}

export async function getAnnouncement(context: RequestContext, id: string): Promise<Announcement> {
  return toAnnouncement(context, await getAnnouncementRow(context, id));
}

export async function listAnnouncements(
  context: RequestContext,
  query: AnnouncementQuery,
): Promise<Page<Announcement>> {
  const announcements = (await findAnnouncements(context, query)).map((row) => toAnnouncement(context, row));
  return toPage(announcements, query.limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function listAnnouncementStudents(
  context: RequestContext,
  id: string,
  query: PageQuery,
): Promise<Page<AnnouncementStudent>> {
  await getAnnouncementRow(context, id);
  return toPage(await findAnnouncementStudents(context, id, query), query.limit, (row) => [
    row.searchName,
    row.id,
  ]);
}

export async function openAttachment(context: RequestContext, id: string): Promise<FileStream> {
  const { fileKey } = await getAnnouncementRow(context, id);
  if (!fileKey) throw new NotFoundError('attachment', id);
  return openFile(context, fileKey);
}

/** Throws unless the actor may write to the audience. */
async function resolveTarget(context: RequestContext, { classId }: AudienceInput): Promise<Target> {
  const unitId = context.unit.id;
  if (classId) return { audience: 'class', unitId, classId: (await getClass(context, classId)).id };
  assertPermission(context.actor, 'announcements.sendToUnit');
  return { audience: context.isNetworkScope ? 'network' : 'unit', unitId, classId: null };
}

export async function previewAnnouncement(
  context: RequestContext,
  input: AudienceInput,
): Promise<AnnouncementPreview> {
  return findAudienceReach(context, await resolveTarget(context, input), input.sendsCopies);
}

/** A class is notified at once, and a unit or the network by a job. */
export async function createAnnouncement(
  context: RequestContext,
  input: CreateAnnouncementInput,
  attachment?: StoredFile,
): Promise<Announcement> {
  const target = await resolveTarget(context, input);
  const studentCount = await countAudienceStudents(context, target);
  if (studentCount === 0)
    throw new ConflictError('audience_empty', `the ${target.audience} has no current student`);
  const fileKey = attachment && (await storeFile(context, attachment));
  const announcement = await insertAnnouncement(context, { ...input, ...target, studentCount, fileKey });
  if (target.audience === 'class') await deliverBatch(context, announcement);
  else await enqueueJob(context, deliverAnnouncementJob, { announcementId: announcement.id });
  return getAnnouncement(context, announcement.id);
}

/** Removes it from the recipients' apps, and stops the batches and copies that have not left. */
export async function deleteAnnouncement(context: RequestContext, id: string): Promise<void> {
  const row = await getAnnouncementRow(context, id);
  if (!canDelete(context, row)) throw new ForbiddenError(`announcementId ${id} has another author`);
  await deleteAnnouncementRow(context, id);
  await deleteFiles(context, row.fileKey ? [row.fileKey] : []);
  await withdrawNotifications(context, [getEventKey(id)]);
  await publishAnnouncementChange(context, row);
}
