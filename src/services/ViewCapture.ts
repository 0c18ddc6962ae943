import type { View } from 'react-native';
import type { LocalFile } from './Files';

export interface ViewCapture {
  /** Renders a mounted, non-collapsable view to a JPEG. */
  captureView(view: View): Promise<LocalFile>;
}
