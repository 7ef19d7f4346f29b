import {MakesScreen} from './browse/MakesScreen';
import {ModelsScreen} from './browse/ModelsScreen';
import {VariantsScreen} from './browse/VariantsScreen';
import {DynoGraphScreen} from './dyno/DynoGraphScreen';
import {DynoPickerScreen} from './dyno/DynoPickerScreen';
import {EcuInfoScreen} from './ecu-info/EcuInfoScreen';
import {RefVehicleScreen} from './vehicle/RefVehicleScreen';
import {EcuVehiclesScreen} from './vehicles-by-ecu/EcuVehiclesScreen';

export const LOOKUP_SCREENS = {
  DynoGraph: DynoGraphScreen,
  DynoPicker: DynoPickerScreen,
  EcuInfo: EcuInfoScreen,
  EcuVehicles: EcuVehiclesScreen,
  Makes: MakesScreen,
  Models: ModelsScreen,
  RefVehicle: RefVehicleScreen,
  Variants: VariantsScreen,
};
