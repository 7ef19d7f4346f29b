import {createConnection} from 'node:net';
import type {
  TcpSocket,
  TcpSocketListeners,
  TcpSocketOptions,
} from '../../services/device/device-services';

export function createNodeTcpSocket(
  {host, port}: TcpSocketOptions,
  listeners: TcpSocketListeners,
): TcpSocket {
  return createConnection({host, port, noDelay: true}, listeners.onConnect)
    .setEncoding('latin1')
    .on('data', listeners.onData)
    .on('error', listeners.onError)
    .on('close', listeners.onClose);
}
