import { useState } from 'react';
import { CATALOG, getCatalogBarcode } from '../../demo/catalog';
import type { FakeControls } from '../../fakes/createFakeServices';

export function BarcodeScanner({ controls }: { controls: FakeControls }) {
  const [barcode, setBarcode] = useState('');
  return (
    <section>
      <h2>Camera</h2>
      <form
        className="row"
        onSubmit={event => {
          event.preventDefault();
          controls.scanBarcode(barcode);
        }}
      >
        <input
          type="text"
          required
          list="demo-barcodes"
          aria-label="Barcode"
          placeholder="Barcode"
          value={barcode}
          onChange={event => setBarcode(event.target.value)}
        />
        <button>Show to the camera</button>
      </form>
      <datalist id="demo-barcodes">
        {CATALOG.map(([name], index) => (
          <option key={name} value={getCatalogBarcode(index)} label={name} />
        ))}
      </datalist>
      <p className="hint">For a scanner gun, type the barcode into the phone and press Enter.</p>
    </section>
  );
}
