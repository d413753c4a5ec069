import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';

import { Card } from './Card';
import { EmptyState } from './EmptyState';

const PLACEHOLDER_OPACITIES = [0.9, 0.6, 0.3];

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle"
        title={t('errors.loadFailed.title')}
        description={t('errors.loadFailed.description')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return query.data === undefined ? <LoadingPlaceholder /> : children(query.data);
}

function LoadingPlaceholder(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={sharedStyles.stack}>
      {PLACEHOLDER_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[sharedStyles.stack, { opacity }]}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
          <View style={styles.line} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 12, borderRadius: 6, backgroundColor: colors.surfaceRaised },
  shortLine: { width: '40%' },
});
