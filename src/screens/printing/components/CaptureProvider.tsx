import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../../../context/createRequiredContext';
import { usePlatform } from '../../../context/PlatformContext';
import { lightTheme } from '../../../theme';

interface Drawing {
  element: ReactNode;
  /** In layout units. */
  width: number;
  pixelWidth: number;
}

interface CaptureRequest extends Drawing {
  resolve: (path: string) => void;
  reject: (error: unknown) => void;
}

/** Draws an element on white, out of sight, and resolves it as a PNG. */
export type CaptureDrawing = (drawing: Drawing) => Promise<Uint8Array>;

const [CaptureContext, useCapture] = createRequiredContext<CaptureDrawing>('CaptureContext');
export { useCapture };

/** Hermes has no canvas, so images are made by mounting a view and capturing it, one at a time. */
export function CaptureProvider({ children }: { children: ReactNode }) {
  const { viewCapture, files } = usePlatform();
  const [requests, setRequests] = useState<CaptureRequest[]>([]);
  const viewRef = useRef<View>(null);
  const [request] = requests;

  useEffect(() => {
    if (!request || !viewRef.current) return;
    void viewCapture
      .capturePng(viewRef.current, request.pixelWidth)
      .then(request.resolve, request.reject)
      .finally(() => setRequests(pending => pending.filter(other => other !== request)));
  }, [request, viewCapture]);

  const capture = useCallback<CaptureDrawing>(
    async drawing => {
      const path = await new Promise<string>((resolve, reject) =>
        setRequests(pending => [...pending, { ...drawing, resolve, reject }]),
      );
      const png = await files.readBytes(path);
      await files.remove(path);
      return png;
    },
    [files],
  );

  return (
    <CaptureContext value={capture}>
      {children}
      {request && (
        <View aria-hidden style={styles.offScreen}>
          <View ref={viewRef} collapsable={false} style={[styles.paper, { width: request.width }]}>
            {request.element}
          </View>
        </View>
      )}
    </CaptureContext>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -10_000 },
  paper: { backgroundColor: lightTheme.colors.paper },
});
