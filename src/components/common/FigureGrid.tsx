import type {ReactNode} from 'react';
import {Row} from './Row';

type Props = {children: ReactNode};

/** Lays figure tiles out in two columns, or in as many as a desk has room for. */
export function FigureGrid({children}: Props) {
  return (
    <Row wrap gap="md" align="stretch">
      {children}
    </Row>
  );
}
