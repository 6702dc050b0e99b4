import { useEffect, useRef, useState } from 'react';
import { getPhonePath, type LaunchOptions } from '../launchOptions';
import { PHONE_STARTED_MESSAGE, type PhoneHandle } from '../phoneHandle';
import { BarcodeScanner } from './BarcodeScanner';
import { CloudPrinter } from './CloudPrinter';
import { DeviceOutput } from './DeviceOutput';
import { DeviceSwitches } from './DeviceSwitches';
import { SelectField } from './SelectField';
import { SentCodes } from './SentCodes';

const REAL_API_URL: string | undefined = import.meta.env.VITE_API_URL;
const SERVERS = ['real', 'in-memory'] as const;
const SERVER_STORAGE_KEY = 'server';
const SCREEN_WIDTHS = ['320', '390', '768'] as const;

type Server = (typeof SERVERS)[number];

function getStoredServer(): Server {
  return REAL_API_URL && sessionStorage[SERVER_STORAGE_KEY] !== 'in-memory' ? 'real' : 'in-memory';
}

function getLaunchPath(server: Server, options: LaunchOptions = {}): string {
  return getPhonePath({ ...options, apiUrl: server === 'real' ? REAL_API_URL : undefined });
}

/** The app runs in an iframe, so that its window, modals included, has the size of a phone. */
export function Preview() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [server, setServer] = useState(getStoredServer);
  const [initialPath] = useState(() => getLaunchPath(server));
  const [screenWidth, setScreenWidth] = useState<(typeof SCREEN_WIDTHS)[number]>('390');
  const [phone, setPhone] = useState<PhoneHandle>();

  useEffect(() => {
    function handleMessage(event: MessageEvent) {
      if (event.data === PHONE_STARTED_MESSAGE) setPhone(frameRef.current?.contentWindow?.phone);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  function launchPhone(nextServer: Server, options?: LaunchOptions) {
    sessionStorage[SERVER_STORAGE_KEY] = nextServer;
    setServer(nextServer);
    setPhone(undefined);
    frameRef.current?.contentWindow?.location.replace(getLaunchPath(nextServer, options));
  }

  return (
    <main>
      <iframe
        ref={frameRef}
        className="phone"
        title="Phone"
        src={initialPath}
        width={screenWidth}
      />
      <aside>
        <section>
          <h2>Tillbook preview</h2>
          <div className="row">
            <button
              className="primary"
              onClick={() =>
                launchPhone('in-memory', { shouldReset: true, seededShop: { kind: 'demo' } })
              }
            >
              Open demo shop
            </button>
            <button onClick={() => launchPhone(server)}>Restart app</button>
            <button onClick={() => launchPhone(server, { shouldReset: true })}>Erase phone</button>
          </div>
          {REAL_API_URL && (
            <SelectField label="Server" value={server} options={SERVERS} onChange={launchPhone} />
          )}
          <SelectField
            label="Screen width"
            value={screenWidth}
            options={SCREEN_WIDTHS}
            onChange={setScreenWidth}
          />
          {!phone && <p role="status">Starting the app…</p>}
        </section>
        {phone && (
          <>
            <SentCodes phone={phone} />
            <BarcodeScanner controls={phone.controls} />
            <DeviceSwitches controls={phone.controls} />
            {server === 'real' && REAL_API_URL && <CloudPrinter apiUrl={REAL_API_URL} />}
            <DeviceOutput controls={phone.controls} />
          </>
        )}
      </aside>
    </main>
  );
}
