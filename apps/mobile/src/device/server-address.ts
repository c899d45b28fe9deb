import { parseServerAddress } from '@field-agent/domain';

/** The server that this build knows without being told. */
export const builtInServer: string | undefined = parseServerAddress(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
