import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';

import { NativeSignaturePad } from './NativeSignaturePad';

const mockInjectJavaScript = jest.fn();

// Runs the real signature library over a web view that records the injected scripts.
jest.mock('react-native-webview', () => ({
  WebView: ({ ref }) => {
    require('react').useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return null;
  },
}));

function renderPad() {
  const props = { ref: createRef(), onChange: jest.fn(), onDrawingChange: jest.fn() };
  render(<NativeSignaturePad accessibilityLabel="Signature" {...props} />);
  fireEvent(screen.UNSAFE_getByType(WebView), 'loadEnd');
  return props;
}

function postMessage(data) {
  fireEvent(screen.UNSAFE_getByType(WebView), 'message', { nativeEvent: { data } });
}

it('reads the signature after a stroke', () => {
  renderPad();
  postMessage('END');
  expect(mockInjectJavaScript).toHaveBeenLastCalledWith(expect.stringContaining('readSignature'));
});

it('reports the PNG data URL', () => {
  const { onChange } = renderPad();
  postMessage('data:image/png;base64,AAAA');
  expect(onChange).toHaveBeenCalledWith('data:image/png;base64,AAAA');
});

it('reports the start and end of a stroke', () => {
  const { onDrawingChange } = renderPad();
  postMessage('BEGIN');
  postMessage('END');
  expect(onDrawingChange.mock.calls).toEqual([[true], [false]]);
});

it('reports null after clear', () => {
  const { ref, onChange } = renderPad();
  ref.current.clear();
  expect(onChange).toHaveBeenCalledWith(null);
});
