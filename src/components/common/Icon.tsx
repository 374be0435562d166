/** A decorative Ionicons glyph, hidden from screen readers. */
import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { IconName } from '../../types/icon';

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

export const Icon = ({ name, color, size = 22 }: IconProps) => (
  <Ionicons aria-hidden name={name} color={color} size={size} />
);
