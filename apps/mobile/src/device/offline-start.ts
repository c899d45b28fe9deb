/** An installed app has its code on the phone already. */
export async function prepareOfflineStart(): Promise<void> {}
