import { GroupRow, type GroupRowProps } from '@/components/ui/GroupRow';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

type MenuRowProps = Omit<GroupRowProps, 'children'> & { onPress: () => void };

/** A row that opens a screen or a dialog. */
export function MenuRow({ onPress, ...rowProps }: MenuRowProps) {
  const { title, value, description } = rowProps;

  return (
    <Touchable
      aria-label={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={description}
      onPress={() => onPress()}
    >
      <GroupRow {...rowProps}>
        <Icon name="chevron-right" />
      </GroupRow>
    </Touchable>
  );
}
