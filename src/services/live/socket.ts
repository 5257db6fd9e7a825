/** The server sends a heartbeat every 25 s. A longer silence means that the connection is dead. */
const SILENCE_TIMEOUT_MS = 60_000;

export const CLOSE_CODES = { abnormal: 1006, unauthorized: 4401, membershipChanged: 4403 };

export type LiveMessageType = 'ready' | 'change' | 'refresh' | 'heartbeat';

interface SocketOptions {
  url: string;
  subscription: { access_token: string | undefined; workshop_id: string | null };
  onMessage(type: LiveMessageType): void;
  signal: AbortSignal;
}

/** Holds one socket open until it closes, falls silent or is aborted. Resolves to the close code. */
export function runSocket({
  url,
  subscription,
  onMessage,
  signal,
}: SocketOptions): Promise<number> {
  return new Promise(resolve => {
    const socket = new WebSocket(url);
    let silenceTimer = setTimeout(closeSocket, SILENCE_TIMEOUT_MS);

    function finish(closeCode: number): void {
      clearTimeout(silenceTimer);
      signal.removeEventListener('abort', closeSocket);
      socket.onmessage = null;
      resolve(closeCode);
    }

    // A dead connection never completes the closing handshake, so this does not wait for it.
    function closeSocket(): void {
      finish(CLOSE_CODES.abnormal);
      socket.close();
    }

    socket.onopen = () => socket.send(JSON.stringify(subscription));
    socket.onclose = event => finish(event.code ?? CLOSE_CODES.abnormal);
    socket.onmessage = event => {
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(closeSocket, SILENCE_TIMEOUT_MS);
      onMessage(JSON.parse(event.data).type);
    };
    signal.addEventListener('abort', closeSocket);
  });
}
