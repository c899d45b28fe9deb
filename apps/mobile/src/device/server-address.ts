/** The server that this build knows without being told. */
export const builtInServer: string | undefined = process.env.EXPO_PUBLIC_SERVER_URL;
