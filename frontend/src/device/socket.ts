/** Opens a socket that carries the session token in its handshake, and never in its address. */
export type OpenSocket = (url: string, token: string) => WebSocket;
