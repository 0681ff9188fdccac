import { findButton, findText } from '../support/app';
import { defineScreens } from '../support/defineScreens';

async function getIncomingMovePath(account) {
  return `/student-moves/${(await account.get('/student-moves/incoming')).items[0].id}`;
}

async function getRequestPath(account) {
  return `/people/${(await account.get('/people?kind=student&status=active')).items[0].id}/move`;
}

defineScreens([
  { name: 'move-request', path: getRequestPath },
  {
    name: 'move-destinations',
    path: getRequestPath,
    prepare: (page) => findButton(page, /New unit/).click(),
  },
  {
    name: 'move-incoming',
    path: '/',
    prepare: (page) => findText(page, 'Students moving here').scrollIntoViewIfNeeded(),
  },
  { name: 'move-review', path: getIncomingMovePath },
  { name: 'move-decline', path: getIncomingMovePath, prepare: (page) => findButton(page, 'Decline').click() },
]);
