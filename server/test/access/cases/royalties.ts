import { createTestClass, createTestEnrolment } from '../../factories/classes.js';
import { issueTestStatement, setTestTerms, TEST_TERMS } from '../../factories/royalties.js';
import type { AccessCases } from '../accessFixture.js';

const month = TEST_TERMS.startMonth;

async function createUnitRequest({ franchisor, unit }) {
  await setTestTerms(franchisor, unit.id);
  return { params: { id: unit.id } };
}

const createMonthRequest = () => ({ query: { month } });

export const accessCases: AccessCases = {
  getUnitRoyalties: createUnitRequest,
  setRoyaltyTerms: ({ unit }) => ({ params: { id: unit.id }, body: TEST_TERMS }),
  deleteRoyaltyTerms: async ({ franchisor, unit }) => ({
    params: { id: (await setTestTerms(franchisor, unit.id)).id },
  }),
  getRoyaltyStatement: async (owners) => ({ ...(await createUnitRequest(owners)), query: { month } }),
  getNetworkRoyalties: createMonthRequest,
  issueRoyaltyStatement: async ({ franchisor, unit }) => {
    await setTestTerms(franchisor, unit.id);
    return { body: { unitId: unit.id, month } };
  },
  issueAllRoyaltyStatements: () => ({ body: { month: '2026-01', expectedTotals: [] } }),
  getRoyaltyStatementPdf: async ({ franchisor, unit }) => {
    await setTestTerms(franchisor, unit.id);
    return { params: { id: (await issueTestStatement(franchisor, unit.id, month)).id } };
  },
  getScorecardTargets: ({ unit }) => ({ params: { id: unit.id } }),
  setScorecardTargets: async ({ server, unit }) => {
    // Only the admin of a school without a franchisor may.
    await server.database
      .updateTable('units')
      .set({ parentUnitId: null })
      .where('id', '=', unit.id)
      .execute();
    return {
      params: { id: unit.id },
      body: { renewalPct: 80, seatsPct: 75, overduePct: 5, conversionPct: null },
    };
  },
  getNetworkScorecard: createMonthRequest,
  exportNetworkScorecardPdf: createMonthRequest,
  exportNetworkScorecardXlsx: createMonthRequest,
  getUnitScorecard: ({ unit }) => ({ query: { month, unitId: unit.id } }),
  listScorecardRecords: async ({ admin }) => ({
    query: { month: '2027-03', metric: 'seats' },
    privateIds: [(await createTestEnrolment(admin)).classId],
  }),
  listClassMargins: async ({ admin }) => ({
    query: { month: '2027-03' },
    privateIds: [(await createTestClass(admin)).id],
  }),
};
