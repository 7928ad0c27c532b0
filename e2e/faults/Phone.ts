import type { CommandType, Schemas } from '@/api/types';
import { selectIsRestored } from '@/features/auth/authSlice';
import { signIn } from '@/features/auth/authThunks';
import { selectUnresolvedScans } from '@/features/commands/activitySlice';
import { stopRecording, submitScan } from '@/features/commands/commandThunks';
import { selectOutboxScans } from '@/features/commands/selectors';
import { checkIn } from '@/features/pairing/pairingThunks';
import { type AppStore, createStore } from '@/store';
import type { RootState } from '@/store/types';

import { createFakeServices, type FakeServices } from '../../dev/services/createFakeServices';
import { waitUntil } from '../../dev/stack/waitUntil';

/** The app's store and outbox, without its screens. */
export class Phone {
  readonly services: FakeServices;
  isRunning = true;
  private store: AppStore;

  constructor(apiUrl: string) {
    this.services = createFakeServices({ apiUrl });
    this.store = createStore(this.services);
  }

  get state(): RootState {
    return this.store.getState();
  }

  async pair({ email, password }: Schemas['LoginRequest'], checkInCode: string): Promise<void> {
    await this.waitUntilRestored();
    await this.store.dispatch(signIn({ email, password }));
    await this.store.dispatch(checkIn(checkInCode));
  }

  /** Returns the id of the accepted scan. */
  submitScan(input: string, commandType: CommandType): string {
    const refusal = this.store.dispatch(submitScan(input, commandType));
    const entry = selectOutboxScans(this.state).at(-1);
    if (refusal || !entry) throw new Error(`the phone refused ${input}: ${refusal}`);
    return entry.eventId;
  }

  stopRecording(): void {
    this.store.dispatch(stopRecording());
  }

  kill(): void {
    this.isRunning = false;
    this.store.dispose();
  }

  /** Opens the app again, on the same storage. */
  async restart(): Promise<void> {
    this.store = createStore(this.services);
    await this.waitUntilRestored();
    this.isRunning = true;
  }

  /** Counts the scans whose outcome the packer doesn't know yet. */
  countBacklog(): number {
    return selectOutboxScans(this.state).length + selectUnresolvedScans(this.state).length;
  }

  private waitUntilRestored(): Promise<void> {
    return waitUntil('the phone has restored its state', () => selectIsRestored(this.state));
  }
}
