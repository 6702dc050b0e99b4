import { toBlob } from 'html-to-image';
import type { ViewRenderer } from '../../fakes/fakeMedia';

export const renderView: ViewRenderer = async (view, size) => {
  // react-native-web hands out the DOM element as a view's ref.
  const element = view as unknown as HTMLElement;
  const blob = await toBlob(element, {
    canvasWidth: size.width,
    canvasHeight: size.height,
    pixelRatio: 1,
    // A native capture ignores where the view lies, which is often off the screen.
    style: { position: 'static', margin: '0' },
  });
  if (blob === null) throw new Error(`Cannot capture a view of ${size.width} × ${size.height}`);
  return { png: new Uint8Array(await blob.arrayBuffer()), text: element.innerText };
};
