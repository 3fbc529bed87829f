/** The part of the WebSocket API that the app uses. */
export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (data: string) => void;
  /** Also called when the connection attempt fails. */
  onClose: (closeCode: number) => void;
}

export type OpenSocket = (url: string, handlers: SocketHandlers) => Socket;

/** Returns the WebSocket address of the server at the HTTP or HTTPS address `apiUrl`. */
export function getRealtimeUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws')}/realtime`;
}
