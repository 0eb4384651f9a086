/** Runs asynchronous tasks one at a time, in call order. A failure does not stop later tasks. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** Resolves when the tasks queued so far have ended. */
  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}
