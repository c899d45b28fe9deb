export type PrivacyTables = {
  /** Which tasks a photo or signature proves. One file can prove several, and goes only with the last of them. */
  proofFiles: { taskId: string; key: string };
};
