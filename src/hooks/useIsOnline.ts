import { useEffect, useState } from 'react';
import { usePlatform } from '../context/PlatformContext';

/** For wording and retries only. A request is still sent when this is false. */
export function useIsOnline(): boolean {
  const { network, crashReporter } = usePlatform();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    network.isOnline().then(setIsOnline, crashReporter.recordError);
    return network.subscribe(setIsOnline);
  }, [network, crashReporter]);

  return isOnline;
}
