/** Work that may wait on storage or a gateway. Asked for while it runs, it runs once more afterwards. */
export class Chore {
  running?: Promise<void>;
  private isWanted = false;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  run(): Promise<void> {
    this.isWanted = true;
    return (this.running ??= this.repeatWhileWanted());
  }

  private async repeatWhileWanted(): Promise<void> {
    while (this.isWanted) {
      this.isWanted = false;
      await this.work().catch(this.onFailure);
    }
    this.running = undefined;
  }
}
