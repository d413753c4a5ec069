import './preview/preview.css';
import './preview/webPolyfills';

import { registerRootComponent } from 'expo';

import { createAudioOutput } from 'app/native/audioOutput';
import { createFlagStorage } from 'app/native/flagStorage';
import { createSqlStorage } from 'app/native/sqlStorage';

import { adaptAudioToBrowser } from './preview/browserAudioOutput';
import { PreviewDevice } from './preview/PreviewDevice';
import { PreviewPhone } from './preview/PreviewPhone';
import { Workbench } from './preview/Workbench';

const MIN_WORKBENCH_WIDTH = 820;
const MIN_WORKBENCH_HEIGHT = 500;

async function startPreview(): Promise<void> {
  const parameters = Object.fromEntries(new URLSearchParams(location.search));
  const isLargeWindow = innerWidth >= MIN_WORKBENCH_WIDTH && innerHeight >= MIN_WORKBENCH_HEIGHT;
  if (isLargeWindow && parameters.panel !== 'off') {
    history.replaceState(null, '', location.pathname);
    return registerRootComponent(() => <Workbench parameters={parameters} />);
  }
  const device = new PreviewDevice({
    audioOutput: adaptAudioToBrowser(createAudioOutput()),
    flagStorage: createFlagStorage(),
    sqlStorage: createSqlStorage(),
  });
  await device.startDevice();
  registerRootComponent(() => <PreviewPhone device={device} />);
}

void startPreview();
