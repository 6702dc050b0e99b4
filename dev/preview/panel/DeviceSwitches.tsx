import { useSyncExternalStore, type ChangeEvent } from 'react';
import type { FakeControls } from '../../fakes/createFakeServices';
import { SelectField } from './SelectField';

const SWITCHES = [
  ['isOnline', 'Network'],
  ['isBluetoothOn', 'Bluetooth'],
  ['isPrinterOn', 'Printer'],
] as const;
const PERMISSIONS = [
  ['camera', 'Camera permission'],
  ['bluetooth', 'Bluetooth permission'],
  ['notifications', 'Notification permission'],
] as const;
const PERMISSION_STATUSES = ['granted', 'denied', 'blocked'] as const;
const BILLING_OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed', 'unreachable'] as const;

async function readChosenFile(event: ChangeEvent<HTMLInputElement>) {
  const file = event.target.files?.[0];
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}

export function DeviceSwitches({ controls }: { controls: FakeControls }) {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);
  return (
    <section>
      <h2>Device</h2>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={state[name]}
            onChange={event => controls.setState({ [name]: event.target.checked })}
          />
        </label>
      ))}
      {PERMISSIONS.map(([permission, label]) => (
        <SelectField
          key={permission}
          label={label}
          value={state.permissions[permission]}
          options={PERMISSION_STATUSES}
          onChange={status => controls.setPermission(permission, status)}
        />
      ))}
      <SelectField
        label="Billing outcome"
        value={state.billingOutcome}
        options={BILLING_OUTCOMES}
        onChange={billingOutcome => controls.setState({ billingOutcome })}
      />
      <label>
        Next picked picture
        <input
          type="file"
          accept="image/jpeg,image/png"
          onChange={async event =>
            controls.setState({ nextImage: (await readChosenFile(event))?.bytes ?? null })
          }
        />
      </label>
      <label>
        Next picked file
        <input
          type="file"
          onChange={async event => controls.setState({ nextFile: await readChosenFile(event) })}
        />
      </label>
    </section>
  );
}
