export { subtractStatedLines, type StatementLine } from './lines.js';
export { deleteStatement, findStatementLines, findStatements, type Statement } from './queries.js';
export { issueStatement, issueUnitStatements } from './service.js';
export { renderStatementPdf } from './statementPdf.js';
