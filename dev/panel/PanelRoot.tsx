import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { CONTROLS_READY_EVENT, type DevControls } from '../browser/devControls';
import { buildDemoData } from '../data/demoData';
import { CameraSection } from './CameraSection';
import { INBOX_URL, LoginSection } from './LoginSection';
import './panel.css';

const demoData = buildDemoData(new Date());

function DeviceSection({ controls: { network, pushService } }: { controls: DevControls }) {
  const { isCut } = useStore(network.state);
  return (
    <section>
      <h2>Phone</h2>
      <div className="dev-buttons">
        <button aria-pressed={isCut} onClick={() => network.setCut(!isCut)}>
          {isCut ? 'Restore the network' : 'Cut the network'}
        </button>
        <button onClick={() => pushService.emitMessage({ type: 'assignmentsChanged' })}>
          Send a push message
        </button>
        <a href={INBOX_URL} target="_blank" rel="noreferrer">
          Open the inbox
        </a>
      </div>
    </section>
  );
}

/** The app runs in a frame, so that its window size, dialogs and focus are those of a phone. */
export function PanelRoot() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<DevControls>();

  useEffect(() => {
    const readControls = () => setControls(frameRef.current?.contentWindow?.devControls);
    window.addEventListener(CONTROLS_READY_EVENT, readControls);
    return () => window.removeEventListener(CONTROLS_READY_EVENT, readControls);
  }, []);

  return (
    <main className="dev-layout" lang="en">
      <iframe ref={frameRef} title="Sineta" src={window.location.href} />
      <details className="dev-panel" open>
        <summary>Dev panel</summary>
        {controls && (
          <>
            <LoginSection controls={controls} logins={demoData.logins} />
            <DeviceSection controls={controls} />
            <CameraSection controls={controls} dataset={demoData} />
          </>
        )}
      </details>
    </main>
  );
}
