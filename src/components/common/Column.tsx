/** Centres content in a readable column that stays clear of the side safe areas. */
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Size } from '../../constants/theme';

export const Column = ({ style, ...viewProps }: ViewProps) => {
  const { left, right } = useSafeAreaInsets();
  const safeAreaStyle = {
    maxWidth: Size.column + left + right,
    paddingLeft: left,
    paddingRight: right,
  };
  return <View {...viewProps} style={[styles.column, safeAreaStyle, style]} />;
};

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%' },
});
