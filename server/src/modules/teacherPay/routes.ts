import { defineRoute, fileResponseSchema } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { approvePay, approvePayroll, getPayStatement, undoPayApproval } from './approvalService.js';
import { createPayExtra, deletePayExtra } from './extraService.js';
import { getPayMonth, getPayroll, getTeacherPay } from './monthService.js';
import { renderPayStatement } from './payStatementPdf.js';
import { answerPayQuery, createPayQuery } from './queryService.js';
import { deletePayRate, listPayRates, setPayRate } from './rateService.js';
import { answerPayQuerySchema, approvePayrollSchema, approvePaySchema, createPayExtraSchema, createPayQuerySchema, createPayRateSchema, payExtraSchema, payMonthQuerySchema, payMonthSchema, payQuerySchema, payRateSchema, payrollSchema, payStatementSchema, teacherPaySchema } from './schemas.js';

export const teacherPayRoutes = [
  defineRoute({
 operationId: 'getPayroll', method: 'get', path: '/teacher-pay', permission: 'pay.manage', query: payMonthQuerySchema, response: payrollSchema, handler: (context, { query }) => getPayroll(context, query.month) }),
  defineRoute({
 operationId: 'approvePayroll', method: 'post', path: '/teacher-pay/approvals', permission: 'pay.manage', body: approvePayrollSchema, response: payrollSchema, handler: (context, { body }) => approvePayroll(context, body) }),
  defineRoute({
 operationId: 'getTeacherPay', method: 'get', path: '/teacher-pay/{id}', permission: 'pay.read', response: teacherPaySchema, handler: (context, { params }) => getTeacherPay(context, params.id) }),
  defineRoute({
 operationId: 'getPayMonth', method: 'get', path: '/teacher-pay/{id}/month', permission: 'pay.read', query: payMonthQuerySchema, response: payMonthSchema, handler: (context, { params, query }) => getPayMonth(context, params.id, query.month) }),
  defineRoute({
 operationId: 'listPayRates', method: 'get', path: '/people/{id}/pay-rates', permission: 'pay.read', response: createPageSchema(payRateSchema), handler: (context, { params }) => listPayRates(context, params.id) }),
  defineRoute({
 operationId: 'setPayRate', method: 'post', path: '/people/{id}/pay-rates', permission: 'pay.manage', body: createPayRateSchema, response: payRateSchema, status: 201, handler: (context, { params, body }) => setPayRate(context, params.id, body) }),
  defineRoute({
 operationId: 'deletePayRate', method: 'delete', path: '/pay-rates/{id}', permission: 'pay.manage',  handler: (context, { params }) => deletePayRate(context, params.id) }),
  defineRoute({
 operationId: 'createPayExtra', method: 'post', path: '/pay-extras', permission: 'pay.manage', body: createPayExtraSchema, response: payExtraSchema, status: 201, handler: (context, { body }) => createPayExtra(context, body) }),
  defineRoute({
 operationId: 'deletePayExtra', method: 'delete', path: '/pay-extras/{id}', permission: 'pay.manage',  handler: (context, { params }) => deletePayExtra(context, params.id) }),
  defineRoute({
 operationId: 'approvePay', method: 'post', path: '/pay-statements', permission: 'pay.manage', body: approvePaySchema, response: payStatementSchema, status: 201, handler: (context, { body }) => approvePay(context, body) }),
  defineRoute({
 operationId: 'getPayStatement', method: 'get', path: '/pay-statements/{id}', permission: 'pay.read', response: payStatementSchema, handler: (context, { params }) => getPayStatement(context, params.id) }),
  defineRoute({
 operationId: 'getPayStatementPdf', method: 'get', path: '/pay-statements/{id}/pdf', permission: 'pay.read', rateLimit: 'export', response: fileResponseSchema, handler: (context, { params }) => renderPayStatement(context, params.id) }),
  defineRoute({
 operationId: 'undoPayApproval', method: 'delete', path: '/pay-statements/{id}', permission: 'pay.manage',  handler: (context, { params }) => undoPayApproval(context, params.id) }),
  defineRoute({
 operationId: 'createPayQuery', method: 'post', path: '/pay-queries', permission: 'pay.query', body: createPayQuerySchema, response: payQuerySchema, status: 201, handler: (context, { body }) => createPayQuery(context, body) }),
  defineRoute({
 operationId: 'answerPayQuery', method: 'put', path: '/pay-queries/{id}/answer', permission: 'pay.manage', body: answerPayQuerySchema, response: payQuerySchema, handler: (context, { params, body }) => answerPayQuery(context, params.id, body.answer) }),
];
