export type { NewTask } from './queries.js';
export { taskSchema } from './schemas.js';
export { listTasks, raiseTask, raiseTasks, resolveTask, reviseTasks } from './service.js';
