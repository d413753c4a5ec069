import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from 'app/components/Button';
import { EmptyState } from 'app/components/EmptyState';
import { sharedStyles } from 'app/theme/sharedStyles';

interface ErrorLayoutProps {
  title: string;
  description: string;
  onRetry: () => void;
  secondaryButton: ReactNode;
}

export function ErrorLayout({
  title,
  description,
  onRetry,
  secondaryButton,
}: ErrorLayoutProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={sharedStyles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState title={title} description={description}>
          <View style={sharedStyles.actionColumn}>
            <Button label={t('common.retry')} onPress={onRetry} />
            {secondaryButton}
          </View>
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: 4 },
});
