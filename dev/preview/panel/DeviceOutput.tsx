import { useSyncExternalStore, type ReactNode } from 'react';
import type { FakeControls } from '../../fakes/createFakeServices';
import { drawPrintout } from '../../fakes/printouts/drawPrintout';
import { SharedFile } from './SharedFile';

interface OutputListProps<Entry> {
  title: string;
  entries: readonly Entry[];
  renderEntry: (entry: Entry) => ReactNode;
}

function OutputList<Entry>({ title, entries, renderEntry }: OutputListProps<Entry>) {
  if (entries.length === 0) return null;
  return (
    <section>
      <h2>{title}</h2>
      {entries.map((entry, index) => <div key={index}>{renderEntry(entry)}</div>).reverse()}
    </section>
  );
}

export function DeviceOutput({ controls }: { controls: FakeControls }) {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);
  return (
    <>
      <OutputList
        title="Notifications"
        entries={state.notifications}
        renderEntry={({ title, body, route }) => (
          <button onClick={() => controls.pressNotification(route)}>
            <strong>{title}</strong> {body}
          </button>
        )}
      />
      <OutputList
        title="Bluetooth printer"
        entries={state.prints}
        renderEntry={({ bytes }) => (
          <img
            className="paper"
            alt="Printout"
            src={`data:image/svg+xml,${encodeURIComponent(drawPrintout(bytes))}`}
          />
        )}
      />
      <OutputList
        title="Print dialog"
        entries={state.systemPrints}
        renderEntry={file => <SharedFile file={file} />}
      />
      <OutputList
        title="Share sheet"
        entries={state.shares}
        renderEntry={({ title, message, files }) => (
          <figure>
            <figcaption>{message ?? title}</figcaption>
            {files.map(file => (
              <SharedFile key={file.name} file={file} />
            ))}
          </figure>
        )}
      />
      <OutputList
        title="Crash reports"
        entries={state.crashReports}
        renderEntry={error => <p>{String(error)}</p>}
      />
    </>
  );
}
