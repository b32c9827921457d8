// A rounded group of rows with hairlines between them.

import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme/theme';
import { Separator } from './Separator';
import { Surface } from './Surface';

export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Surface color="grouped" style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({ group: { borderRadius: radii.lg } });
