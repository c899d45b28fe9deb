// Only types come from the schemas, so a phone or browser bundles none of them.
export * from './http.ts';
export * from './refreshing.ts';
export * from './socket.ts';
