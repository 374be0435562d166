/** A full-width group of rows under an optional caption. */
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

/** Aligns the divider with a row's text: padding, icon tile and gap. */
const DIVIDER_INSET = 68;

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

export const RowGroup = ({ title, children }: RowGroupProps) => {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title ? (
        <AppText
          role="heading"
          aria-level={2}
          variant="overline"
          color="secondary"
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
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
  title: { paddingHorizontal: Spacing.md, paddingBottom: Spacing.sm },
  rows: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, marginLeft: DIVIDER_INSET, backgroundColor: colors.border },
}));
