import { createEmptySchool } from '../support/api';
import { disconnectApi, findButton, openTab, pressConfirmationButton } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { pickFile } from '../support/files';

const csv = `Nome;CPF;Nascimento;Celular;Saldo;Vencimento;Obs.
Laura Pires;00123456789;25/03/2011;11 98888-0001;350,00;03/04/2027;Bolsista
Bruno Carvalho;;;;;;
Marco Díaz;;31/02/2011;5.51196E+12;;;
Yuki Mori;;14/07/2001;;;;`;

const familyHeader = 'Nome;Tipo;Situação;Nascimento;Mãe;Celular da mãe;Pai;Saldo;Vencimento';
const originalCsv = `${familyHeader}
Laura Pires;Aluna;Ativa;25/03/2011;Helena Pires;11 98888-0001;;350,00;20/04/2027
Tiago Nunez;Aluno;Ativo;14/07/2012;Sônia Nunes;;;;
Yuki Mori;Aluna;Ativa;14/07/2001;;;;;`;
const correctedCsv = `${familyHeader}
Laura Pires;Aluna;Ativa;25/03/2011;Helena Pires;11 98888-0002;Rui Pires;380,00;25/04/2027
Tiago Nunes;Aluno;Ativo;14/07/2012;Sônia Nunes;;;;
Yuki Mori;Aluna;Desistente;14/07/2001;;;;;
Davi Pires;Aluno;Trancado;18/09/2015;Helena Pires;;;;
Marta Lopes;Professora;Ativa;;;;;;`;

async function uploadCsv(page) {
  await pickFile(page, 'Choose a file', 'Alunos 2027.csv', csv);
  await page.getByRole('radio').first().waitFor();
}

async function openRows(page) {
  await uploadCsv(page);
  await page.getByRole('radio', { name: /Day first/ }).click();
  await page.getByRole('radio', { checked: true }).waitFor();
  await openTab(page, '2. People');
}

async function commitImport(page, buttonLabel) {
  await findButton(page, buttonLabel).click();
  await pressConfirmationButton(page, 'Import');
  await findButton(page, 'Done').waitFor();
}

async function openCorrection(page) {
  await pickFile(page, 'Choose a file', 'Alunos.csv', originalCsv);
  await openTab(page, '2. People');
  await commitImport(page, 'Import 3 students');
  await findButton(page, 'Import another file or sheet').click();
  await pickFile(page, 'Choose a file', 'Alunos corrigido.csv', correctedCsv);
  await openTab(page, '2. People');
}

async function acceptCorrection(page) {
  await openCorrection(page);
  await findButton(page, 'Accept all').click();
  await findButton(page, 'Undo').waitFor();
}

async function uploadEmptyFile(page) {
  await pickFile(page, 'Choose a file', 'Alunos.csv', '\n');
  await page.getByRole('alert').waitFor();
}

async function failRowsRequest(page) {
  const failure = { status: 500, json: { code: 'internal_error', message: 'simulated', details: {} } };
  await page.route(/\/imports\/.*\/rows/, (route) => route.fulfill(failure));
  await openRows(page);
}

async function acceptCorrectionOffline(page) {
  await openCorrection(page);
  await findButton(page, /^Laura Pires/).waitFor();
  await disconnectApi(page);
  await findButton(page, 'Accept all').click();
}

const correction = { path: '/import', createAccount: createEmptySchool };

defineScreens([
  { name: 'imports-file', path: '/import' },
  { name: 'imports-file-refused', path: '/import', prepare: uploadEmptyFile },
  { name: 'imports-rows-error', path: '/import', prepare: failRowsRequest },
  { name: 'imports-rows-offline', ...correction, prepare: acceptCorrectionOffline },
  { name: 'imports-columns', path: '/import', prepare: uploadCsv },
  { name: 'imports-rows', path: '/import', prepare: openRows },
  {
    name: 'imports-field',
    path: '/import',
    prepare: (page) => uploadCsv(page).then(() => findButton(page, /Obs\./).click()),
  },
  { name: 'imports-update', ...correction, prepare: openCorrection },
  {
    name: 'imports-match',
    ...correction,
    prepare: (page) => openCorrection(page).then(() => findButton(page, /Tiago Nunes/).click()),
  },
  {
    name: 'imports-changes',
    ...correction,
    prepare: (page) => openCorrection(page).then(() => findButton(page, /^Laura Pires/).click()),
  },
  { name: 'imports-accepted', ...correction, prepare: acceptCorrection },
  {
    name: 'imports-result',
    ...correction,
    prepare: (page) => acceptCorrection(page).then(() => commitImport(page, 'Import and update')),
  },
]);
