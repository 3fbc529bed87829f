import type { OpenSocket } from '@/services/realtime/socket';

export const openDeviceSocket: OpenSocket = (url, { onOpen, onMessage, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = (event) => onMessage(String(event.data));
  socket.onclose = (event) => onClose(event.code);
  return socket;
};
