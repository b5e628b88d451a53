/** Injects failures and delays into the main asynchronous method of a fake. */
export abstract class ControllableFake<Failure> {
  latencyMs = 0;
  private readonly queuedErrors: Error[] = [];
  private resumption = Promise.resolve();

  /** Queues one rejection. Repeated calls reject that many later calls, in order. */
  rejectNextCall(failure?: Failure): void {
    this.queuedErrors.push(this.createError(failure));
  }

  /** Keeps calls pending until the returned function is called. */
  pauseCalls(): () => void {
    let resumeCalls = () => {};
    this.resumption = new Promise((resolve) => {
      resumeCalls = resolve;
    });
    return resumeCalls;
  }

  protected createError(failure?: Failure): Error {
    return failure instanceof Error
      ? failure
      : new Error(`${this.constructor.name} rejected with an injected failure`);
  }

  /** Resolves after any pause and `latencyMs`, or rejects with the oldest queued error. */
  protected async simulateCall(): Promise<void> {
    const error = this.queuedErrors.shift();
    await this.resumption;
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (error) throw error;
  }
}
