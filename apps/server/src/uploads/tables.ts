/** Written once the file is safely stored. Never removed for being unused: its proof may be weeks behind. */
type UploadRow = { key: string; agentId: string; contentType: string; bytes: number; createdAt: number };

export type UploadTables = { uploads: UploadRow };
