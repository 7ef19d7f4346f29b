import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {SimulatedAdapter} from '../../../dev/simulator/simulated-adapter';
import {startSimulatorServer} from '../../../dev/simulator/simulator-server';

async function runProbe(adapter, args) {
  const {host, port, close} = await startSimulatorServer(adapter);
  const probeArgs = [
    '--import',
    'tsx',
    'dev/cli/probe-adapter.ts',
    '--host',
    host,
    '--port',
    String(port),
    ...args,
  ];
  const {stdout} = await promisify(execFile)(
    process.execPath,
    probeArgs,
  ).finally(close);
  return JSON.parse(stdout);
}

it('records over a real TCP socket', async () => {
  const adapter = new SimulatedAdapter();
  adapter.overrideSignal(0x0c, () => 812.5);
  expect(
    await runProbe(adapter, ['--pids', '0c', '--seconds', '2']),
  ).toMatchObject({
    protocol: 6,
    ecus: [
      {header: '7E0', label: 'Engine'},
      {header: '7E1', label: 'Transmission'},
    ],
    datalog: {
      stopReason: 'user',
      skippedPids: [],
      series: [{pid: 12, values: expect.arrayContaining([812.5])}],
    },
  });
});

it('lists the codes of every ECU with --codes', async () => {
  const adapter = new SimulatedAdapter({
    engineCodes: {stored: ['P0301'], pending: ['P0171']},
    transmissionCodes: {stored: ['P0730']},
  });
  const {codes} = await runProbe(adapter, ['--codes', '--seconds', '2']);
  expect(codes).toEqual({stored: ['P0301', 'P0730'], pending: ['P0171']});
});

it('exits with 1 and the message when the ignition is off', async () => {
  await expect(
    runProbe(new SimulatedAdapter({isIgnitionOn: false}), []),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Ignition on?'),
  });
});

it('names an invalid PID', async () => {
  await expect(
    runProbe(new SimulatedAdapter(), ['--pids', '0C,ATZ']),
  ).rejects.toThrow('--pids: "ATZ" is not');
});
