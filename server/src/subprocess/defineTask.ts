export interface TaskReference {
  /** The URL of the file that exports the task. The subprocess imports it and finds the task by `name`. */
  declarationUrl: string;
  name: string;
}

export interface SubprocessTask<TArguments extends unknown[], TResult> extends TaskReference {
  loadFunction(): Promise<(...taskArguments: TArguments) => TResult | Promise<TResult>>;
}

/**
 * Declares a function that runs in a subprocess. Its arguments and result must be plain data. `loadFunction`
 * imports it on first use, so a process loads only the libraries that it needs.
 */
export function defineTask<TArguments extends unknown[], TResult>(
  declarationUrl: string,
  name: string,
  loadFunction: SubprocessTask<TArguments, TResult>['loadFunction'],
): SubprocessTask<TArguments, TResult> {
  return { declarationUrl, name, loadFunction };
}
