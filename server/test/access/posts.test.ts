import { startTestServer } from '../support/testServer.js';
import { describeRowScope } from './describeRowScope.js';

describeRowScope(await startTestServer(), ({ method }) => method === 'post');
