export type SettingsTables = {
  /** One row. */
  settings: {
    id: number;
    /** Random. A restore changes it, so that phones notice. */
    epoch: string;
    createdAt: number;
    restoredAt: number | null;
    /** When the restored backup was made. While it is set, offers and outgoing messages are paused. */
    restoredFrom: number | null;
    version: number;
    values: string;
  };
};
