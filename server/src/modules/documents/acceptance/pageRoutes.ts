import type { Context } from '../../../context.js';
import { contentTypes } from '../../../fileFormats/fileTypes.js';
import { getIpAddress } from '../../../http/clientAddress.js';
import { definePublicRoute, fileResponseSchema } from '../../../http/defineRoute.js';
import { selectLanguage } from '../../../values/language.js';
import { getFile, openFile } from '../../files/index.js';
import { renderFileView } from '../views/fileView.js';
import { sandboxHeaders } from '../views/htmlPage.js';
import { renderAcceptanceRecord } from './acceptanceRecord.js';
import { getLinkedContract, renderAcceptancePage, submitAcceptancePage } from './pageService.js';
import { acceptanceFormSchema, acceptancePageQuerySchema } from './schemas.js';

const pageOptions = { query: acceptancePageQuerySchema, response: fileResponseSchema };

const downloadOptions = {
  ...pageOptions,
  method: 'get',
  rateLimit: 'export',
  getUnitId: async (context: Context, { query }: { query: { token: string } }) =>
    (await getLinkedContract(context, query.token)).row.unitId,
} as const;

/** What a contract's private link opens in a browser. */
export const acceptancePageRoutes = [
  definePublicRoute({
    ...pageOptions,
    operationId: 'getContractPage',
    method: 'get',
    path: '/contract',
    rateLimit: 'page',
    handler: (context, { query: { token }, request }) =>
      renderAcceptancePage(context, { token, language: selectLanguage(request.acceptsLanguages()) }),
  }),
  definePublicRoute({
    ...pageOptions,
    operationId: 'submitContractPage',
    method: 'post',
    path: '/contract',
    rateLimit: 'page',
    formBody: true,
    body: acceptanceFormSchema,
    handler: (context, { query: { token }, body, request }) => {
      const language = selectLanguage(request.acceptsLanguages());
      return submitAcceptancePage(context, { token, language, ipAddress: getIpAddress(request) }, body);
    },
  }),
  definePublicRoute({
    ...downloadOptions,
    operationId: 'viewLinkedContract',
    path: '/contract/view',
    handler: async (context, { query }) => {
      const { unitContext, row } = await getLinkedContract(context, query.token);
      const content = await renderFileView(unitContext, await getFile(context, row.fileKey));
      return { content, contentType: contentTypes.html, headers: sandboxHeaders };
    },
  }),
  definePublicRoute({
    ...downloadOptions,
    operationId: 'downloadLinkedContract',
    path: '/contract/file',
    streamed: true,
    handler: async (context, { query }) => {
      const { row } = await getLinkedContract(context, query.token);
      const { name, ...file } = await openFile(context, row.fileKey);
      return { ...file, fileName: name, headers: sandboxHeaders };
    },
  }),
  definePublicRoute({
    ...downloadOptions,
    operationId: 'downloadLinkedAcceptanceRecord',
    path: '/contract/record',
    handler: async (context, { query }) => {
      const { unitContext, row } = await getLinkedContract(context, query.token);
      return renderAcceptanceRecord(unitContext, row);
    },
  }),
];
