import {parseArgs} from 'node:util';
import {PROFILE_NAMES} from '../simulator/elm327/adapter-profiles';
import {parseSimulatorOptions} from '../simulator/parse-options';
import {SimulatedAdapter} from '../simulator/simulated-adapter';
import {startSimulatorServer} from '../simulator/simulator-server';
import {SCENARIO_NAMES} from '../simulator/vehicle/scenarios';

const USAGE = `Usage: npm run start-simulator -- [options]

  --port PORT        Port on 127.0.0.1; 0 selects a free one (default: 35000)
  --protocol NUMBER  ELM327 protocol number, 1 to 9 (default: 6)
  --scenario NAME    ${SCENARIO_NAMES.join(', ')} (default: pulls)
  --ignition on|off  (default: on)
  --codes LIST       Stored codes, such as P0301,P0234
  --pending LIST     Pending codes
  --permanent LIST   Permanent codes
  --profile NAME     Adapter behaviour (default: genuine):
${PROFILE_NAMES.map(name => `                       ${name}`).join('\n')}`;

async function main(): Promise<void> {
  const {values} = parseArgs({
    options: {
      port: {type: 'string', default: '35000'},
      protocol: {type: 'string'},
      scenario: {type: 'string'},
      ignition: {type: 'string'},
      codes: {type: 'string'},
      pending: {type: 'string'},
      permanent: {type: 'string'},
      profile: {type: 'string'},
      help: {type: 'boolean'},
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const adapter = new SimulatedAdapter(parseSimulatorOptions(values));
  const {host, port} = await startSimulatorServer(adapter, Number(values.port));
  console.log(`Simulated adapter listening on ${host}:${port}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
