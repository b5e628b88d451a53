import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card without padding that separates its direct children with dividers. */
export function ListGroup({ children, style, ...viewProps }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.group, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { padding: 0, overflow: 'hidden' } });
