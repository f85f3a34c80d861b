export interface NetworkMonitor {
  /** Reports the current connectivity and each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
