/** The token is kept as it is, since the office asks for the same link again. */
export type TrackingLinkRow = { taskId: string; token: string; sentAt: number | null };

export type TrackingTables = { trackingLinks: TrackingLinkRow };
