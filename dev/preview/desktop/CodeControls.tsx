import xor from 'lodash-es/xor';
import type {ReactElement} from 'react';
import {Chip} from '../../../components/common/Chip';
import type {
  CodeCategory,
  FaultMemory,
} from '../../simulator/vehicle/fault-memory';
import {ControlGroup} from './ControlGroup';

const SELECTABLE_CODES = ['P0301', 'P0234', 'P0171', 'P0420', 'P1297'];

interface CodeControlsProps {
  title: string;
  category: CodeCategory;
  faultMemory: FaultMemory;
}

export function CodeControls({
  title,
  category,
  faultMemory,
}: CodeControlsProps): ReactElement {
  const toggleCode = (code: string): void =>
    faultMemory.setCodes({
      stored: faultMemory.getCodes('stored'),
      pending: faultMemory.getCodes('pending'),
      permanent: faultMemory.getCodes('permanent'),
      [category]: xor(faultMemory.getCodes(category), [code]),
    });
  return (
    <ControlGroup title={title}>
      {SELECTABLE_CODES.map(code => (
        <Chip
          key={code}
          label={code}
          isSelected={faultMemory.getCodes(category).includes(code)}
          onPress={() => toggleCode(code)}
        />
      ))}
    </ControlGroup>
  );
}
