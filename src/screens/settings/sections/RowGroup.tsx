import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card, Divider } from '@/components';

/** A card of rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card hasPadding={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
