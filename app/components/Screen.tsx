import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { Separator } from './Card';
import { HelpButton } from './HelpButton';
import { IconButton } from './IconButton';
import { TitleBar } from './TitleBar';

interface ScreenProps {
  title: string;
  /** The explanation that the help button opens, one paragraph per line. */
  helpText?: string;
  /** Replaces the help button. */
  trailingButton?: ReactNode;
  /** Set to false when children contain their own list. They then fill the whole width. */
  isScrollable?: boolean;
  /** Buttons that stay below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab or a pushed screen: safe area, title bar and a centred content column. */
export function Screen({
  title,
  helpText,
  trailingButton,
  isScrollable = true,
  footer,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const backButton = (
    <IconButton
      icon="chevron-left"
      iconSize={26}
      color="text"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
  const helpButton = helpText !== undefined && <HelpButton title={title} text={helpText} />;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        sharedStyles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <TitleBar
        title={title}
        leadingButton={!isTab && backButton}
        trailingButton={trailingButton ?? helpButton}
      />
      <Separator />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: layout.margin + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={sharedStyles.fill}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, layout.gap) }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { ...sharedStyles.contentColumn, flexGrow: 1, paddingTop: layout.gap, gap: layout.gap },
  footer: { ...sharedStyles.contentColumn, paddingTop: layout.gap },
});
