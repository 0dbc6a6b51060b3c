import { createStore } from 'zustand';

const AWAY_LIMIT_MS = 5 * 60_000;

type Options = {
  locked: boolean;
  appState: string;
  /** Several clocks, in milliseconds: the wall clock can be set back, and a steady one may stop while a phone sleeps. */
  clocks(): number[];
};

const isAway = (appState: string): boolean => appState === 'background' || appState === 'inactive';

/** When the app locks, and when it prompts without being asked to. */
export class Lock {
  readonly state;
  private readonly clocks: Options['clocks'];
  private leftAt: number[] | undefined;
  private prompting = false;
  private leftForPrompt = false;

  constructor({ locked, appState, clocks }: Options) {
    this.clocks = clocks;
    this.state = createStore(() => ({ locked, away: isAway(appState), promptDue: locked }));
  }

  /** The prompt itself makes the app inactive on iOS, and Android's passcode screen puts it in the background. */
  appStateChanged(appState: string): void {
    if (appState === 'background' && !this.leftAt) {
      this.leftAt = this.clocks();
      this.leftForPrompt = this.prompting;
    }
    const { leftAt } = this;
    if (isAway(appState) || !leftAt) {
      this.state.setState({ away: isAway(appState) });
      return;
    }
    this.leftAt = undefined;
    const spans = this.clocks().map((now, at) => now - (leftAt[at] ?? 0));
    const locked = this.state.getState().locked || spans.some((span) => span >= AWAY_LIMIT_MS || span < 0);
    this.state.setState({ away: false, locked, promptDue: locked && !this.leftForPrompt });
  }

  /** Shows one prompt at a time, and opens if it is passed. */
  async ask(verify: () => Promise<boolean>): Promise<boolean> {
    this.state.setState({ promptDue: false });
    if (this.prompting) return false;
    this.prompting = true;
    const passed = await verify().catch(() => false);
    this.prompting = false;
    if (passed) this.open();
    return passed;
  }

  open(): void {
    this.leftAt &&= this.clocks();
    this.state.setState({ locked: false, promptDue: false });
  }
}
