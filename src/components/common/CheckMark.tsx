/** The drawing of a checkbox or radio button. The enclosing control carries the role and state. */
import { View } from 'react-native';
import { Radius } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  shape?: 'circle' | 'square';
  size?: number;
}

export const CheckMark = ({ isChecked, shape = 'circle', size = 24 }: CheckMarkProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.outline,
        styles[shape],
        isChecked && styles.checked,
        { width: size, height: size },
      ]}
    >
      {/* Always mounted, so that a tick changes only colours and needs no layout. */}
      <Icon
        name="checkmark-sharp"
        color={isChecked ? colors.onAccent : 'transparent'}
        size={size - 8}
      />
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.secondary,
    pointerEvents: 'none',
  },
  circle: { borderRadius: Radius.pill },
  square: { borderRadius: Radius.sm },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
