import { useEffect, useState } from 'react';
import { pollAsCloudPrinter } from '../../fakes/pollAsCloudPrinter';
import { SelectField } from './SelectField';
import { SharedFile } from './SharedFile';

const POLL_INTERVAL_MS = 2000;
const CONDITIONS = ['ready', 'outOfPaper', 'coverOpen', 'off'] as const;

/** A printer that polls the development server at `apiUrl`. */
export function CloudPrinter({ apiUrl }: { apiUrl: string }) {
  const [deviceCode, setDeviceCode] = useState('');
  const [condition, setCondition] = useState<(typeof CONDITIONS)[number]>('ready');
  const [receipts, setReceipts] = useState<Uint8Array[]>([]);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    if (deviceCode === '' || condition === 'off') return;
    const timer = setInterval(async () => {
      try {
        const png = await pollAsCloudPrinter(
          `${apiUrl}/cloudprnt/${encodeURIComponent(deviceCode)}`,
          condition,
        );
        if (png) setReceipts(printed => [...printed, png]);
        setFailure(null);
      } catch (error) {
        setFailure(String(error));
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl, deviceCode, condition]);

  return (
    <section>
      <h2>Cloud printer</h2>
      <label>
        Device code
        <input
          type="text"
          value={deviceCode}
          onChange={event => setDeviceCode(event.target.value.trim())}
        />
      </label>
      <SelectField
        label="Condition"
        value={condition}
        options={CONDITIONS}
        onChange={setCondition}
      />
      <p className="hint">
        {failure ?? 'Add a cloud printer in Print settings and paste its code.'}
      </p>
      {receipts
        .map((bytes, index) => (
          <SharedFile key={index} file={{ name: `receipt-${index + 1}.png`, bytes }} />
        ))
        .reverse()}
    </section>
  );
}
