import './preview.css';

import { createRoot } from 'react-dom/client';
import { PhoneFrame } from './PhoneFrame';
import { renderApp } from './renderApp';
import { SERVER_URL_KEY } from './storageKeys';

const MIN_FRAMED_WINDOW_WIDTH = 760;

const serverUrl: string = localStorage.getItem(SERVER_URL_KEY) ?? import.meta.env.VITE_SERVER_URL;
const root = createRoot(document.getElementById('root') as HTMLElement);

if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
  root.render(<PhoneFrame serverUrl={serverUrl} />);
} else {
  void renderApp(root, serverUrl);
}
