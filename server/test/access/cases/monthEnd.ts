import { proofFile } from '../../factories/checkout.js';
import { uploadTestFile } from '../../factories/documents.js';
import { createTestExpense } from '../../factories/finance.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases } from '../accessFixture.js';
import { buildDataExport } from '../../../src/workflows/dataExport/service.js';
import { addCalendarDays } from '../../../src/values/dates.js';

let closingCount = 0;

/** Each call has a date of its own, because a till closes once a day. */
function createClosingBody() {
  closingCount += 1;
  return { date: addCalendarDays('2027-03-01', -closingCount), countedAmount: '10.00' };
}

async function createClosingRequest({ secretary }) {
  return { params: { id: (await readBody(secretary.post('/till-closings', createClosingBody()))).id } };
}

async function createPhotoRequest({ admin }) {
  const { id } = await createTestExpense(admin);
  await uploadTestFile(admin, `/expenses/${id}/photo`, proofFile);
  return { params: { id } };
}

function createUnitRequest({ unit }) {
  return { query: { unitId: unit.id } };
}

export const accessCases: AccessCases = {
  closeTill: ({ secretary }) => ({ body: createClosingBody(), privateIds: [secretary.user.id] }),
  previewTillClosing: async ({ secretary }) => {
    const body = { ...createClosingBody(), openingFloat: '4321.09' };
    await readBody(secretary.post('/till-closings', body));
    return { body: { date: body.date }, privateIds: [body.openingFloat] };
  },
  reopenTill: createClosingRequest,
  getTillClosingPdf: createClosingRequest,
  attachExpensePhoto: async (owners) => ({ ...(await createPhotoRequest(owners)), file: proofFile }),
  getExpensePhoto: createPhotoRequest,
  deleteExpensePhoto: createPhotoRequest,
  exportLedgerXlsx: createUnitRequest,
  exportPeopleXlsx: createUnitRequest,
  exportClassListsXlsx: createUnitRequest,
  startDataExport: async ({ admin }) => ({ privateIds: [(await readBody(admin.post('/data-exports'))).id] }),
  getLatestDataExport: async ({ admin }) => ({
    privateIds: [(await readBody(admin.post('/data-exports'))).id],
  }),
  getDataExportFile: async ({ server, unit, admin }) => {
    const { id } = await readBody(admin.post('/data-exports'));
    await buildDataExport(server.createContext(), { unitId: unit.id, exportId: id });
    return { params: { id } };
  },
};
