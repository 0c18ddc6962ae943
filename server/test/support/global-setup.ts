import { assertDatabaseServerReachable } from '../../../dev/server/databases';
import { exitWithError } from '../../src/common/error-message';

// A test sees only a copy of the environment, which ONNX Runtime does not read.
process.env.ORT_DISABLE_TELEMETRY = '1';

export default function checkDatabaseServer() {
  return assertDatabaseServerReachable().catch(exitWithError);
}
