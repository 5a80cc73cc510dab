import Check from 'lucide-react-native/icons/check';
import { ListRow, type ListRowProps } from './ListRow';

type OptionRowProps = Omit<ListRowProps, 'trailingIcon'> & { isChecked: boolean; onPress: () => void };

/** One option of a single choice in a `ListCard`. */
export function OptionRow(props: OptionRowProps) {
  return <ListRow {...props} trailingIcon={props.isChecked ? Check : null} />;
}
