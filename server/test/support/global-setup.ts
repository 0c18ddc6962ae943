import { assertDatabaseServerReachable } from '../../../dev/server/databases';
import { exitWithError } from '../../src/common/error-message';

export default function checkDatabaseServer() {
  return assertDatabaseServerReachable().catch(exitWithError);
}
