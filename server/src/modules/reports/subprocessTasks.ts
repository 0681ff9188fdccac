import { defineTask } from '../../subprocess/defineTask.js';

export const renderReportXlsxTask = defineTask(
  import.meta.url,
  'renderReportXlsx',
  async () => (await import('./export/reportXlsx.js')).renderReportXlsx,
);
