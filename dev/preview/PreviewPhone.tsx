import { Asset } from 'expo-asset';
import { useState, type ReactElement, type ReactNode } from 'react';

import { App } from 'app/App';
import backupSound from 'app/assets/sounds/backup_alarm_ios.wav';

import type { PreviewDevice } from './PreviewDevice';
import { usePolling } from './usePolling';

interface SystemViewProps {
  device: PreviewDevice;
  onLaunch: () => void;
}

/** The app, with the parts of the OS that a night involves: the lock screen and notifications. */
export function PreviewPhone({ device }: { device: PreviewDevice }): ReactElement {
  const [isAppRunning, setIsAppRunning] = useState(device.isAppRunning);

  function handleLaunch(): void {
    Object.assign(device, { isAppRunning: true });
    setIsAppRunning(true);
  }

  return (
    <>
      {isAppRunning ? (
        <App services={device.services} />
      ) : (
        <LockScreen device={device} onLaunch={handleLaunch} />
      )}
      <NotificationBanner device={device} onLaunch={handleLaunch} />
    </>
  );
}

function LockScreen({ device, onLaunch }: SystemViewProps): ReactElement {
  usePolling();
  return (
    <div className="lock-screen">
      <time>{device.clock.getNow().toLocaleTimeString('en-GB')}</time>
      <p>Asatori is not running.</p>
      <button onClick={onLaunch}>Open Asatori</button>
    </div>
  );
}

function NotificationBanner({ device, onLaunch }: SystemViewProps): ReactNode {
  usePolling();
  const record = device.alarmScheduler.records.find(({ state }) => state === 'delivered');
  if (!record) return null;

  function handleTap(): void {
    device.alarmScheduler.tapNotification();
    onLaunch();
  }

  return (
    <button className="notification" onClick={handleTap}>
      <strong>{record.text.title}</strong> {record.text.body}
      <audio src={Asset.fromModule(backupSound).uri} autoPlay loop />
    </button>
  );
}
