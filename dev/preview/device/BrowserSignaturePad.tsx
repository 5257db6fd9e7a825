import { useImperativeHandle, useRef, type PointerEvent, type ReactElement } from 'react';

import type { SignaturePadProps } from '../../../src/device';

type CanvasEvent = PointerEvent<HTMLCanvasElement>;

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  background: '#FFFFFF',
  touchAction: 'none',
} as const;

function extendStroke({ currentTarget, nativeEvent }: CanvasEvent): void {
  const context = currentTarget.getContext('2d');
  if (context && currentTarget.hasPointerCapture(nativeEvent.pointerId)) {
    Object.assign(context, { lineWidth: 2.5, lineCap: 'round', strokeStyle: '#101828' });
    context.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
    context.stroke();
  }
}

export function BrowserSignaturePad({
  ref,
  accessibilityLabel,
  onChange,
  onDrawingChange,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useImperativeHandle(ref, () => ({
    clear() {
      canvasRef.current?.getContext('2d')?.reset();
      onChange(null);
    },
  }));

  function beginStroke(event: CanvasEvent): void {
    const canvas = event.currentTarget;
    if (canvas.width !== canvas.clientWidth || canvas.height !== canvas.clientHeight) {
      canvas.width = canvas.clientWidth;
      canvas.height = canvas.clientHeight;
    }
    canvas.setPointerCapture(event.pointerId);
    canvas.getContext('2d')?.beginPath();
    extendStroke(event);
    onDrawingChange?.(true);
  }

  function endStroke(event: CanvasEvent): void {
    onDrawingChange?.(false);
    onChange(event.currentTarget.toDataURL('image/png'));
  }

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={accessibilityLabel}
      data-testid="signature-pad"
      style={CANVAS_STYLE}
      onPointerDown={beginStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={endStroke}
    />
  );
}
