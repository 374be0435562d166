/** A full-width group of rows under an optional caption. */
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Size } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Caption } from './Caption';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

export const RowGroup = ({ title, children }: RowGroupProps) => {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title ? <Caption title={title} /> : null}
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  rows: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, marginLeft: Size.rowTextInset, backgroundColor: colors.border },
}));
