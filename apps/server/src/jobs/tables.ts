/** A timer or an outgoing message. A node claims one by moving `runAt` ahead, and deletes it when done. */
export type JobRow = { id: string; kind: string; payload: string; runAt: number; attempts: number };

export type JobTables = { jobs: JobRow };
