import { openLatestNight } from './logScreens';
import type { ScreenState } from './screenState';
import type { PreviewPage } from '../previewPage';

async function openNightSounds(preview: PreviewPage) {
  await preview.openTab('log');
  await preview.pressControl('radio', preview.t('log.sections.nightSounds'));
}

/** Matches the label of any clip, whatever the format of its time. */
function createLabelPattern(
  { t }: PreviewPage,
  key: 'clips.text.makeLabel' | 'clips.delete.label',
) {
  return new RegExp(`^${t(key, { time: '.+' })}$`);
}

function createListState(
  name: string,
  scenario: ScreenState['scenario'],
  reachState?: ScreenState['reachState'],
): ScreenState {
  return {
    name,
    scenario,
    reachState: async (preview) => {
      await openNightSounds(preview);
      await reachState?.(preview);
    },
  };
}

export const NIGHT_SOUND_SCREENS: ScreenState[] = [
  createListState('night-sounds', 'morning'),
  createListState('night-sounds-failures', 'morning', async (preview) => {
    await preview.page.getByText(preview.t('clips.lastNight')).waitFor();
    await preview.scrollBy(520);
  }),
  createListState('night-sounds-pending', 'morning', async (preview) => {
    await preview.page.evaluate(() => {
      window.previewDevice.speech.waitForRecognizer = () => new Promise(() => {});
    });
    await preview.pressButton(createLabelPattern(preview, 'clips.text.makeLabel'));
  }),
  createListState('night-sounds-delete', 'morning', (preview) =>
    preview.pressButton(createLabelPattern(preview, 'clips.delete.label')),
  ),
  createListState('night-sounds-starred', 'morning', (preview) =>
    preview.pressControl('checkbox', preview.t('clips.search.starredOnly')),
  ),
  createListState('night-sounds-no-match', 'morning', (preview) =>
    preview.getControl('searchbox', preview.t('clips.search.label')).fill('Kyoto'),
  ),
  createListState('night-sounds-off', 'oneNight'),
  createListState('night-sounds-first-use', 'firstEvening'),
  createListState('night-sounds-empty', 'firstEvening', (preview) =>
    preview.pressButtonsByKey('capture.off.action'),
  ),
  {
    name: 'night-clips',
    scenario: 'morning',
    reachState: async (preview) => {
      await openLatestNight(preview);
      await preview.pressButtonsByKey('nightRing.legend.clips');
    },
  },
  {
    name: 'settings-microphone-blocked',
    scenario: 'morning',
    reachState: async (preview) => {
      await preview.page.evaluate(() => {
        window.previewDevice.microphone.permission = 'blocked';
      });
      await preview.openTab('settings');
      await preview.page.getByText(preview.t('capture.storage')).scrollIntoViewIfNeeded();
    },
  },
];
