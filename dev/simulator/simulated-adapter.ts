import type {
  BleManager,
  TcpSocketFactory,
} from '../../services/device/device-services';

/** An adapter that is out of reach. */
export class SimulatedAdapter {
  readonly createTcpSocket: TcpSocketFactory = (_options, listeners) => {
    setTimeout(() => listeners.onError(new Error('ECONNREFUSED')), 0);
    return {write: () => {}, destroy: () => {}};
  };

  readonly bleManager: BleManager = {
    getState: async () => 'on',
    startScan: () => () => {},
    connectToDevice: () => Promise.reject(new Error('Device not found')),
  };
}
