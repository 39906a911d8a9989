import { usePush } from '../../providers/PushProvider';
import { useCapabilities } from '../useCapabilities';

/** Returns 'unsupported' when the server has no push sender, else the device's push status. */
export function usePushAvailability() {
  const { status } = usePush();
  const { data: capabilities } = useCapabilities();
  return capabilities?.isPushAvailable === false ? 'unsupported' : status;
}
