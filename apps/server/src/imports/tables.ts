export type ImportTables = {
  /** What makes a second import of an order harmless. */
  importedOrders: { key: string; taskId: string; addressHash: string };
  /** `fields` is JSON. */
  importMappings: { signature: string; fields: string; savedAt: number };
  importProgress: { id: string; done: number; total: number; updatedAt: number };
};
