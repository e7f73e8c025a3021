import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Divider } from './Card';

/** Draws a line between each two of its rows, each of which has a key. */
export function DividedRows({ children }: { children: ReactElement[] }): ReactNode {
  return children.map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}
