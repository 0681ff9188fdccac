import { addTestWaitingStudent, createFullClass, createTestRenewalOffer } from '../../factories/seatHolds.js';
import type { AccessCases } from '../accessFixture.js';

function createOfferCase(request = {}) {
  return async ({ admin, studentPerson }) => ({
    params: { id: (await createTestRenewalOffer(admin, studentPerson.id)).id },
    ...request,
  });
}

export const accessCases: AccessCases = {
  addToWaitingList: async ({ admin, studentPerson }) => ({
    params: { id: (await createFullClass(admin)).classId },
    body: { studentId: studentPerson.id },
  }),
  listSeatHolds: async ({ admin, studentPerson }) => ({
    privateIds: [(await createTestRenewalOffer(admin, studentPerson.id)).id],
  }),
  getSeatOffer: createOfferCase(),
  acceptSeatOffer: createOfferCase({ body: {} }),
  declineSeatHold: createOfferCase(),
  extendSeatHold: createOfferCase({ body: { endDate: '2027-03-25' } }),
  withdrawSeatHold: createOfferCase(),
  prioritizeSeatHold: async ({ admin, studentPerson }) => {
    const { classId } = await createFullClass(admin);
    return { params: { id: (await addTestWaitingStudent(admin, classId, studentPerson.id)).id } };
  },
};
