/** Lower values run first, in the fetch queue and in the download queue. */
export const JobPriority = {
  /** One post that the user saved or retried. Fetches are not paced. */
  user: 0,
  /** Many posts that the user selected. Fetches can still use the X session. */
  selection: 1,
  /** Imports and restores. Fetches are logged out and can be paused. */
  bulk: 2,
  /** Another attempt at the full text of a truncated post. */
  refetch: 3,
} as const;

export type JobPriority = (typeof JobPriority)[keyof typeof JobPriority];

export interface JobOptions {
  priority: JobPriority;
  /** Downloads wait for Wi-Fi whatever the Wi-Fi-only setting says. */
  isWifiOnly: boolean;
}
