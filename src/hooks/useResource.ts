import { useEffect, useState } from 'react';
import { usePlatform } from '../context/PlatformContext';

export interface Closable {
  close(): Promise<void>;
}

export interface OpenOptions {
  shouldDiscardUnreadableState: boolean;
}

type ResourceState<Resource> =
  | { status: 'opening' }
  | { status: 'open'; resource: Resource }
  | { status: 'failed'; error: unknown };

/** Opens a resource for the component's lifetime. `openResource` must keep its identity. */
export function useResource<Resource extends Closable>(
  openResource: (options: OpenOptions) => Promise<Resource>,
): [state: ResourceState<Resource>, reopen: (options: OpenOptions) => void] {
  const { crashReporter } = usePlatform();
  const [state, setState] = useState<ResourceState<Resource>>({ status: 'opening' });
  const [options, setOptions] = useState<OpenOptions>({ shouldDiscardUnreadableState: false });

  useEffect(() => {
    let isCurrent = true;
    const opening = openResource(options).then(
      resource => {
        if (isCurrent) setState({ status: 'open', resource });
        return resource;
      },
      (error: unknown) => {
        crashReporter.recordError(error);
        if (isCurrent) setState({ status: 'failed', error });
        return null;
      },
    );
    return () => {
      isCurrent = false;
      opening.then(resource => resource?.close()).catch(crashReporter.recordError);
    };
  }, [openResource, options, crashReporter]);

  function reopen(nextOptions: OpenOptions): void {
    setState({ status: 'opening' });
    setOptions({ ...nextOptions });
  }

  return [state, reopen];
}
