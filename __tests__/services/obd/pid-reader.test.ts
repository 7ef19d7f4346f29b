import {
  openScriptedSession,
  runUntilSettled,
} from '../../support/simulated-session';

it('does not read the next PID as the data of a short one', async () => {
  const {session} = await openScriptedSession({
    '010C0D': '41 0C 0D 50',
    '010C': '41 0C',
    '010D': '41 0D 50',
  });
  const {readings} = await runUntilSettled(session.readPids([0x0c, 0x0d]));
  expect(readings).toMatchObject([{pid: 0x0d, value: 80}]);
});

it('reports no data for a PID whose response is always corrupt', async () => {
  const {session} = await openScriptedSession({'010C': 'DATA ERROR'});
  const {noDataPids} = await runUntilSettled(session.readPids([0x0c]));
  expect(noDataPids).toEqual([0x0c]);
});

describe('after the ECU rejects a request for PIDs that it answers singly', () => {
  const PIDS = [0x0d, 0x0e, 0x0f];
  let session;

  beforeEach(async () => {
    ({session} = await openScriptedSession({
      '010D': '41 0D 50',
      '010E': '41 0E 90',
      '010F': '41 0F 40',
    }));
    await runUntilSettled(session.readPids(PIDS));
  });

  it('halves that request', () => {
    expect(session.planRequests(PIDS)).toEqual([[0x0d, 0x0e], [0x0f]]);
  });

  it('still packs other requests', () => {
    expect(session.planRequests([0x04, 0x05, 0x0c])).toEqual([
      [0x04, 0x05, 0x0c],
    ]);
  });
});
