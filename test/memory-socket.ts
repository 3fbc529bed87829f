import type { OpenSocket } from '@/services/realtime/socket';

import type { Peer, ScriptedRealtime } from './scripted-realtime';

/** Connects to `script` without a network, for tests that run on fake timers. */
export function createMemorySocketOpener(script: ScriptedRealtime): OpenSocket {
  return (_url, { onOpen, onMessage, onClose }) => {
    const peer: Peer = { send: onMessage, close: onClose };
    void Promise.resolve().then(onOpen);
    return {
      send: (data) => void Promise.resolve().then(() => script.receiveData(peer, data)),
      close: () => script.removePeer(peer),
    };
  };
}
