import { useState } from 'react';
import { requestApi } from '@/common/api/requestApi';
import { useDuplicateCheck, type DuplicateCheck } from '@/modules/merge';
import { toMembersBody } from '../familyRequests';
import { getMemberPath, type MemberPath } from '../getMemberPath';
import { familyFormSchema, type FamilyForm } from '../validation/familyForm';

interface MemberCheck {
  duplicateCheck: DuplicateCheck;
  /** The member whom the last refusal concerned. */
  path: MemberPath | undefined;
  /** Applies the user's decision about a duplicate, then rejects with the server's next refusal, if any. */
  checkMembers(form: FamilyForm): Promise<void>;
}

export function useMemberCheck(): MemberCheck {
  const duplicateCheck = useDuplicateCheck();
  const [path, setPath] = useState<MemberPath>();

  async function requestCheck(form: FamilyForm): Promise<void> {
    const body = toMembersBody(familyFormSchema.parse(form.getValues()));
    try {
      await requestApi('post', '/family-enrolments/check', { body });
    } catch (error) {
      setPath(getMemberPath(error));
      throw error;
    }
  }

  function checkMembers(form: FamilyForm): Promise<void> {
    return duplicateCheck.submitRecord({
      createRecord(allowDuplicate) {
        if (path && allowDuplicate) form.setValue(`${path}.allowDuplicate`, true);
        return requestCheck(form);
      },
      selectExisting({ id, name }) {
        if (path) form.setValue(`${path}.recordId`, id);
        if (path) form.setValue(`${path}.fullName`, name);
        return requestCheck(form);
      },
    });
  }

  return { duplicateCheck, path, checkMembers };
}
