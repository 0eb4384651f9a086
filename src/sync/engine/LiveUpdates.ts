import type { SyncService } from '@/api/services/syncService';

import { getBackoffDelayMs, type BackoffPolicy } from './backoff';

interface LiveUpdatesListener {
  onSyncRequired(): void;
  /** The server was lost and is back, perhaps as a new release. */
  onReconnect(): void;
}

/** Keeps the change notification socket connected while it is enabled. */
export class LiveUpdates {
  private isEnabled = false;
  private closeSocket: (() => void) | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly service: SyncService,
    private readonly backoff: BackoffPolicy,
    private readonly listener: LiveUpdatesListener,
  ) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.failureCount = 0;
    clearTimeout(this.reconnectTimer);
    this.closeSocket?.();
    this.closeSocket = null;
    if (isEnabled) this.connect();
  }

  private connect(): void {
    this.closeSocket = this.service.watchChanges({
      onSyncRequired: () => {
        if (this.failureCount > 0) this.listener.onReconnect();
        this.failureCount = 0;
        this.listener.onSyncRequired();
      },
      onDisconnect: () => {
        this.closeSocket = null;
        this.failureCount += 1;
        const delayMs = getBackoffDelayMs(this.backoff, this.failureCount);
        this.reconnectTimer = setTimeout(() => this.connect(), delayMs);
        // The pull refreshes an expired token, and acts as polling where sockets are blocked.
        this.listener.onSyncRequired();
      },
    });
  }
}
