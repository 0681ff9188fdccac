import { createTestLead } from '../../factories/leads.js';
import { createTestStudent } from '../../factories/people.js';
import type { AccessCases } from '../accessFixture.js';

function createMergeCase(createRecord, inputLocation: 'body' | 'query') {
  return async ({ admin }) => ({
    params: { id: (await createRecord(admin)).id },
    [inputLocation]: { duplicateId: (await createRecord(admin)).id },
  });
}

export const accessCases: AccessCases = {
  previewPersonMerge: createMergeCase(createTestStudent, 'query'),
  mergePeople: createMergeCase(createTestStudent, 'body'),
  previewLeadMerge: createMergeCase(createTestLead, 'query'),
  mergeLeads: createMergeCase(createTestLead, 'body'),
};
