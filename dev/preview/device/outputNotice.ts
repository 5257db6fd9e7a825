import { deviceControls } from './deviceControls';
import type { DeviceOutput } from './types';

const NOTICE_ID = 'device-output';
const NOTICE_DURATION_MS = 6000;

const ACTION_LABELS: Record<DeviceOutput['action'], string> = {
  shareText: 'Share sheet',
  shareFile: 'Share sheet',
  print: 'Print dialog',
  copy: 'Clipboard',
  openUrl: 'Opened link',
  openSettings: 'Opened system settings',
};

/** Records `output` and shows it in a notice through which clicks reach the app. */
export function reportOutput(output: DeviceOutput): void {
  deviceControls.outputs.push(output);

  const notice = document.createElement('aside');
  notice.id = NOTICE_ID;
  notice.dir = 'ltr';
  notice.dataset.action = ACTION_LABELS[output.action];
  // CSS draws the text, so that a test's text locator matches the app only.
  notice.dataset.text = [output.file?.name, output.text].filter(Boolean).join('\n');
  if (output.file) {
    const link = document.createElement('a');
    link.href = output.file.url;
    link.target = '_blank';
    if (!output.file.name.endsWith('.pdf')) {
      link.download = output.file.name;
    }
    notice.append(link);
  }

  document.getElementById(NOTICE_ID)?.remove();
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
