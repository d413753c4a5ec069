import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** Draws a separator between its children. */
export function RowList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of rows with a separator between them. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.rowCard}>
      <RowList>{children}</RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: layout.margin,
    borderRadius: layout.cardRadius,
    backgroundColor: colors.surface,
  },
  rowCard: { paddingVertical: 2 },
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
});
