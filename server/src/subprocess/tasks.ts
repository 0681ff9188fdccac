/**
 * The functions that run in a subprocess. Their arguments and results must be plain data. Each is imported
 * on first use, so a process loads only the libraries that it needs.
 */
const taskLoaders = {
  assertReadablePdf: async () => (await import('../modules/files/pdfPages.js')).assertReadablePdf,
  createStarterFile: async () => (await import('../modules/documents/starterTemplate.js')).createStarterFile,
  fillTemplate: async () => (await import('../modules/documents/templateFile.js')).fillTemplate,
  validateTemplate: async () => (await import('../modules/documents/templateTasks.js')).validateTemplate,
  renderTemplateView: async () => (await import('../modules/documents/templateTasks.js')).renderTemplateView,
  renderImageView: async () => (await import('../modules/documents/imageView.js')).renderImageView,
  renderPdfView: async () => (await import('../modules/documents/imageView.js')).renderPdfView,
  renderWordView: async () => (await import('../modules/documents/wordView.js')).renderWordView,
  readSheets: async () => (await import('../modules/imports/sheet.js')).readSheets,
  renderPdf: async () => (await import('../pdf/renderPdf.js')).renderPdf,
  renderReportXlsx: async () => (await import('../modules/reports/export/reportXlsx.js')).renderReportXlsx,
};

export type TaskName = keyof typeof taskLoaders;
type Task<TName extends TaskName> = Awaited<ReturnType<(typeof taskLoaders)[TName]>>;
export type TaskArguments<TName extends TaskName> = Parameters<Task<TName>>;
export type TaskResult<TName extends TaskName> = Awaited<ReturnType<Task<TName>>>;

export async function runInThisProcess<TName extends TaskName>(
  name: TName,
  taskArguments: TaskArguments<TName>,
): Promise<TaskResult<TName>> {
  return Reflect.apply(await taskLoaders[name](), undefined, taskArguments);
}
