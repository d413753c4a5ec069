import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SunriseScene, type SceneProps } from 'app/components/art/SunriseScene';
import { useIsShortWindow } from 'app/components/hooks/useIsShortWindow';
import { useLayoutSize } from 'app/components/hooks/useLayoutSize';
import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

const MIN_STAGE_HEIGHT = 120;
const SIDE_MARGIN = 20;

interface SceneScreenProps extends SceneProps {
  header: ReactNode;
  /** The controls. */
  children: ReactNode;
}

/** A full screen with a header, the warbler's scene and controls below it. */
export function SceneScreen(props: SceneScreenProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isPhoneLandscape = useIsShortWindow() && width > height;
  return isPhoneLandscape ? <SideBySideLayout {...props} /> : <StackedLayout {...props} />;
}

function StackedLayout({ header, children, ...sceneProps }: SceneScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { height: headerHeight, handleLayout: handleHeaderLayout } = useLayoutSize();
  const { height: stageHeight, handleLayout: handleStageLayout } = useLayoutSize();
  return (
    <ScrollView
      bounces={false}
      style={sharedStyles.screen}
      contentContainerStyle={sharedStyles.grow}
    >
      <View style={sharedStyles.grow}>
        <SunriseScene
          {...sceneProps}
          headerHeight={headerHeight}
          stageWidth={width}
          stageHeight={Math.max(stageHeight, MIN_STAGE_HEIGHT)}
        />
        <View onLayout={handleHeaderLayout} style={{ paddingTop: insets.top }}>
          {header}
        </View>
        <View onLayout={handleStageLayout} style={styles.stage} />
      </View>
      <View style={[styles.controls, { paddingBottom: Math.max(insets.bottom, layout.margin) }]}>
        <View style={sharedStyles.actionColumn}>{children}</View>
      </View>
    </ScrollView>
  );
}

function SideBySideLayout({ header, children, ...sceneProps }: SceneScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, 8),
  };
  return (
    <View style={sharedStyles.screen}>
      <SunriseScene
        {...sceneProps}
        headerHeight={0}
        stageWidth={width / 2}
        stageHeight={height * 0.85}
      />
      <ScrollView
        bounces={false}
        style={styles.panel}
        contentContainerStyle={[styles.panelContent, safeAreaStyle]}
      >
        {header}
        <View style={[styles.controls, sharedStyles.stack]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: MIN_STAGE_HEIGHT },
  controls: { paddingTop: layout.gap, paddingHorizontal: SIDE_MARGIN },
  panel: { alignSelf: 'flex-end', width: '50%', backgroundColor: colors.scrim },
  panelContent: { flexGrow: 1, justifyContent: 'center' },
});
