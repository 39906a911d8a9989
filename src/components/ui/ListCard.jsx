import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function ListCard({ children, ...props }) {
  return (
    <Card hasPadding={false} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="mx-4 h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
