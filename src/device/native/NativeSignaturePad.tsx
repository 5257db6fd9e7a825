import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from '../types';

// The signature is printed on paper, so its colours do not follow the theme.
const INK_COLOR = '#101828';

// Removes the library's frame and its English buttons.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none;
    box-shadow: none;
  }
  .m-signature-pad--body { bottom: 0; }
  .m-signature-pad--footer { display: none; }
`;

export function NativeSignaturePad({
  ref,
  accessibilityLabel,
  onChange,
  onDrawingChange,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);

  useImperativeHandle(ref, () => ({
    clear() {
      canvasRef.current?.clearSignature();
      onChange(null);
    },
  }));

  function endStroke(): void {
    onDrawingChange?.(false);
    // The web view answers asynchronously through onOK or onEmpty.
    canvasRef.current?.readSignature();
  }

  return (
    <View style={StyleSheet.absoluteFill} accessibilityLabel={accessibilityLabel}>
      <SignatureCanvas
        ref={canvasRef}
        imageType="image/png"
        penColor={INK_COLOR}
        webStyle={WEB_STYLE}
        // On Android, a vertical stroke would otherwise scroll the sheet around the pad.
        nestedScrollEnabled
        onBegin={() => onDrawingChange?.(true)}
        onEnd={endStroke}
        onOK={onChange}
        onEmpty={() => onChange(null)}
      />
    </View>
  );
}
