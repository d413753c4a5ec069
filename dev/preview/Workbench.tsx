import { useState, type ReactElement } from 'react';

import { SimulatorPanel } from './SimulatorPanel';
import { usePolling } from './usePolling';

function createPhoneUrl(parameters: Record<string, string>): string {
  return `/?${new URLSearchParams({ ...parameters, panel: 'off' }).toString()}`;
}

/** Removes the old page's device first, so that the panel cannot act on it. */
function reloadPhone(phoneWindow: Window, parameters: Record<string, string>): void {
  delete phoneWindow.previewDevice;
  phoneWindow.location.replace(createPhoneUrl(parameters));
}

/** The phone in a frame of its own, which gives the app a phone-sized window, and the panel. */
export function Workbench({ parameters }: { parameters: Record<string, string> }): ReactElement {
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);
  const refreshView = usePolling();
  const phoneWindow = frame?.contentWindow;
  return (
    <main className="workbench">
      <iframe ref={setFrame} title="Phone" src={createPhoneUrl(parameters)} allow="autoplay" />
      <aside className="panel" onChange={refreshView}>
        <h1>Simulator</h1>
        {phoneWindow?.previewDevice ? (
          <SimulatorPanel
            device={phoneWindow.previewDevice}
            onReload={(changes) => {
              reloadPhone(phoneWindow, changes);
              refreshView();
            }}
          />
        ) : (
          <p>Starting…</p>
        )}
      </aside>
    </main>
  );
}
