export { subtractStatedLines, type StatementLine } from './lines.js';
export { deleteStatement, findStatementLines, findStatements, type Statement } from './queries.js';
export { issueUnitStatements } from './service.js';
export { renderStatementPdf } from './statementPdf.js';
