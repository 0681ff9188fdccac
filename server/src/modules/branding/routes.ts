import { z } from 'zod';
import { definePublicRoute, defineRoute, fileResponseSchema } from '../../http/defineRoute.js';
import { getUploadedFile } from '../../http/requestInput.js';
import { idSchema } from '../../http/schemas.js';
import { runTask } from '../../subprocess/runTask.js';
import { selectLanguage } from '../../values/language.js';
import { renderPoster } from './poster.js';
import { renderPublicPage } from './publicPages.js';
import { brandingSchema, serverInfoSchema, updateBrandingSchema } from './schemas.js';
import { getBranding, getServerInfo, openLogo, setLogo, setPrivacyPolicyUrl } from './service.js';
import { readLogoFileTask } from './subprocessTasks.js';

export const brandingRoutes = [
  definePublicRoute({
    operationId: 'getServerInfo',
    method: 'get',
    path: '/server-info',
    response: serverInfoSchema,
    handler: getServerInfo,
  }),
  definePublicRoute({
    operationId: 'getLogo',
    method: 'get',
    path: '/logo',
    query: z.object({ key: idSchema }),
    rateLimit: 'export',
    streamed: true,
    response: fileResponseSchema,
    handler: (context, { query }) => openLogo(context, query.key),
  }),
  definePublicRoute({
    operationId: 'getJoinPage',
    method: 'get',
    path: '/join',
    response: fileResponseSchema,
    handler: (context, { request }) =>
      renderPublicPage(context, 'join', selectLanguage(request.acceptsLanguages())),
  }),
  definePublicRoute({
    operationId: 'getPrivacyPage',
    method: 'get',
    path: '/privacy',
    response: fileResponseSchema,
    handler: (context, { request }) =>
      renderPublicPage(context, 'privacy', selectLanguage(request.acceptsLanguages())),
  }),
  defineRoute({
    operationId: 'getBranding',
    method: 'get',
    path: '/branding',
    permission: 'branding.read',
    response: brandingSchema,
    handler: getBranding,
  }),
  defineRoute({
    operationId: 'updateBranding',
    method: 'patch',
    path: '/branding',
    permission: 'settings.manage',
    body: updateBrandingSchema,
    response: brandingSchema,
    handler: (context, { body }) => setPrivacyPolicyUrl(context, body.ownPrivacyPolicyUrl),
  }),
  defineRoute({
    operationId: 'uploadLogo',
    method: 'post',
    path: '/branding/logo',
    permission: 'settings.manage',
    upload: true,
    rateLimit: 'upload',
    response: brandingSchema,
    prepare: (context, { request }) => runTask(context, readLogoFileTask, [getUploadedFile(request).content]),
    handler: (context, { prepared }) => setLogo(context, prepared),
  }),
  defineRoute({
    operationId: 'deleteLogo',
    method: 'delete',
    path: '/branding/logo',
    permission: 'settings.manage',
    response: brandingSchema,
    handler: (context) => setLogo(context, null),
  }),
  defineRoute({
    operationId: 'downloadPoster',
    method: 'get',
    path: '/branding/poster',
    permission: 'users.manage',
    rateLimit: 'export',
    response: fileResponseSchema,
    handler: renderPoster,
  }),
];
