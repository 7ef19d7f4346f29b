import type {PickedFile} from '../services/device/device-services';
import type {AppThunk} from './app-store';

/** Resolves to null if the user cancels. */
export function pickImportFile(): AppThunk<Promise<PickedFile | null>> {
  return (_dispatch, _getState, {device}) => device.filePicker.pickFile();
}
