export interface Device {
  /** BCP 47 tags, most preferred first. */
  getLocales(): readonly string[];
  /** An IANA time zone. */
  getTimezone(): string;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Calls `listener` when the network comes or goes. Returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
