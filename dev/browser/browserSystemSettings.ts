import type { SystemSettings } from '../../src/lib/services';
import type { VirtualCamera } from './virtualCamera';

/** Moves the app to the background or the foreground, as React Native's `AppState` sees it. */
export function setAppVisible(isVisible: boolean): void {
  if (isVisible) Reflect.deleteProperty(document, 'visibilityState');
  else Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** A dialog that stands in for the app's page in the system settings, with the app in background. */
export function createBrowserSystemSettings(camera: VirtualCamera): SystemSettings {
  return {
    async open() {
      const dialog = document.body.appendChild(document.createElement('dialog'));
      dialog.ariaLabel = 'System settings';
      dialog.innerHTML = `
        <form method="dialog" style="font-family: system-ui">
          <p>System settings (simulated)</p>
          <button value="allow">Allow camera</button>
          <button>Back to the app</button>
        </form>`;
      dialog.addEventListener('close', () => {
        if (dialog.returnValue === 'allow') camera.state.setState({ status: 'available' });
        dialog.remove();
        setAppVisible(true);
      });
      setAppVisible(false);
      dialog.showModal();
    },
  };
}
