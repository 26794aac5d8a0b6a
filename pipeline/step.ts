/** Where a step writes: `assets/content/<step>/`, emptied before the step runs. */
export type StepOutput = Readonly<{
  /** A file that code imports, or that the app config names. */
  file: (name: string, contents: string | Uint8Array) => void;
  /**
   * A file that is bundled but loaded only on demand. It is listed in the step's generated `assets.ts`, by its name
   * without the extension. JSON and other data take the extension `.dat`, so that Metro leaves them out of the code.
   */
  asset: (name: string, contents: string | Uint8Array) => void;
}>;

/** What `pipeline/<name>/step.ts` exports as `step`. It runs again when its folder, imports or packages change. */
export type Step = Readonly<{ build: (output: StepOutput) => void | Promise<void> }>;
