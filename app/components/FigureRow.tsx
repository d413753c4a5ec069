import type { ComponentProps, ReactElement } from 'react';

import { Row } from './Row';

/** A Row whose value is a time, a duration or a count. */
export function FigureRow(rowProps: ComponentProps<typeof Row>): ReactElement {
  return <Row valueVariant="figure" valueColor="text" {...rowProps} />;
}
