import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { Touchable } from 'app/components/Touchable';
import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { createCircleStyle } from 'app/theme/sharedStyles';

const PLAY_PATH = 'M8 5v14l11-7z';
const PAUSE_PATH = 'M6.5 5h3.5v14H6.5zM14 5h3.5v14H14z';

interface PlayButtonProps {
  /** Completes the accessibility labels "Play …" and "Pause …". */
  soundName: string;
  isPlaying: boolean;
  onPress: () => void;
  size?: number;
  isHighlighted?: boolean;
  isDisabled?: boolean;
}

export function PlayButton({
  soundName,
  isPlaying,
  onPress,
  size = layout.minTouchSize,
  isHighlighted = isPlaying,
  isDisabled,
}: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = isHighlighted ? colors.accent : colors.surfaceRaised;
  const glyphColor = isHighlighted ? colors.onAccent : colors.text;
  const glyphSize = size * 0.42;
  return (
    <Touchable
      aria-label={t(isPlaying ? 'common.pauseSound' : 'common.playSound', { soundName })}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[createCircleStyle(size), { backgroundColor }]}
    >
      <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
        <Path
          d={isPlaying ? PAUSE_PATH : PLAY_PATH}
          fill={glyphColor}
          stroke={glyphColor}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}
