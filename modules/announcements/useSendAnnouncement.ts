import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import type { Schemas } from '@/common/api/types';
import type { AnnouncementInput } from './validation/announcementForm';

/** Sends the text and the attachment in one request, so that a failure leaves neither behind. */
export function useSendAnnouncement(): (input: AnnouncementInput) => Promise<Schemas['Announcement']> {
  const create = useApiMutation('post', '/announcements');
  const upload = useFileUpload('/announcements/with-attachment', {});
  return ({ file, ...body }) => {
    if (!file) return create.mutateAsync({ body });
    const { classId, title, text, sendsCopies } = body;
    return upload.submitFile(file, {
      ...(classId && { classId }),
      ...(title && { title }),
      text,
      sendsCopies: String(sendsCopies),
    });
  };
}
