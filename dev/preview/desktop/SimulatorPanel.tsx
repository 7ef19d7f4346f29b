import {useEffect, useReducer, type ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/common/AppText';
import {Badge} from '../../../components/common/Badge';
import {Card} from '../../../components/common/Card';
import {Chip} from '../../../components/common/Chip';
import {SwitchRow} from '../../../components/common/form/SwitchRow';
import {layoutStyles} from '../../../stylesheets/layout';
import type {SimulatedAdapter} from '../../simulator/simulated-adapter';
import {
  SCENARIO_NAMES,
  type ScenarioName,
} from '../../simulator/vehicle/scenarios';
import {CodeControls} from './CodeControls';
import {ControlGroup} from './ControlGroup';
import {DriveReadouts} from './DriveReadouts';

const REFRESH_INTERVAL_MS = 100;

const SCENARIO_LABELS: Record<ScenarioName, string> = {
  pulls: 'Pulls',
  'standing-starts': 'Standing starts',
  cruise: 'Cruise',
  idle: 'Idle',
  'engine-off': 'Engine off',
};

interface AdapterProps {
  adapter: SimulatedAdapter;
}

/** The simulator's state is a function of time, so there is no change event to subscribe to. */
function usePeriodicRender(): void {
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}

function LinkBadge({adapter}: AdapterProps): ReactElement {
  if (!adapter.isReachable()) {
    return <Badge label="Link down" tone="danger" />;
  }
  return adapter.hasClient() ? (
    <Badge label="App connected" tone="success" />
  ) : (
    <Badge label="Ready to connect" />
  );
}

export function SimulatorPanel({adapter}: AdapterProps): ReactElement {
  usePeriodicRender();
  const {vehicle} = adapter;
  const {faultMemory} = vehicle.ecus.engine;
  return (
    <View style={layoutStyles.stack}>
      <AppText color="secondaryText">
        To reach the simulated car, connect to OBDII over Bluetooth LE or to any
        address over Wi-Fi.
      </AppText>
      <Card style={layoutStyles.stack}>
        <View style={layoutStyles.row}>
          <AppText variant="strong" role="heading" style={layoutStyles.fill}>
            Simulated Golf R
          </AppText>
          <LinkBadge adapter={adapter} />
        </View>
        <DriveReadouts state={vehicle.getDriveState()} />
        <SwitchRow
          label="Ignition"
          value={vehicle.isIgnitionOn}
          onChange={isOn => adapter.setIgnition(isOn)}
        />
      </Card>
      <ControlGroup title="Drive scenario">
        {SCENARIO_NAMES.map(scenario => (
          <Chip
            key={scenario}
            label={SCENARIO_LABELS[scenario]}
            isSelected={scenario === vehicle.getScenario()}
            onPress={() => adapter.setScenario(scenario)}
          />
        ))}
      </ControlGroup>
      <ControlGroup title="Adapter faults">
        <Chip
          label="Drop link for 4 s"
          onPress={() => adapter.dropLink(4000)}
        />
        <Chip
          label="Drop link for 15 s"
          onPress={() => adapter.dropLink(15000)}
        />
        <Chip
          label="Reset adapter"
          onPress={() => adapter.triggerLowVoltageReset()}
        />
      </ControlGroup>
      <CodeControls
        title="Stored codes"
        category="stored"
        faultMemory={faultMemory}
      />
      <CodeControls
        title="Pending codes"
        category="pending"
        faultMemory={faultMemory}
      />
      <CodeControls
        title="Permanent codes"
        category="permanent"
        faultMemory={faultMemory}
      />
    </View>
  );
}
