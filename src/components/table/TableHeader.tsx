import { View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { TableColumn } from './tableColumns';

export interface TableSort {
  columnId: string;
  isDescending: boolean;
}

interface TableHeaderProps<Item> {
  columns: TableColumn<Item>[];
  sort: TableSort;
  onChangeSort(sort: TableSort): void;
}

export function TableHeader<Item>({ columns, sort, onChangeSort }: TableHeaderProps<Item>) {
  const directionText = sort.isDescending ? 'descending' : 'ascending';

  return (
    <View className="flex-row border-b border-border pl-3">
      {columns.map(({ id, title, width }) => {
        const isSorted = id === sort.columnId;
        return (
          <Touchable
            key={id}
            aria-label={isSorted ? `Sort by ${title}, now ${directionText}` : `Sort by ${title}`}
            onPress={() =>
              onChangeSort({ columnId: id, isDescending: isSorted && !sort.isDescending })
            }
            className="min-h-12 flex-row items-center gap-0.5"
            style={{ width }}
          >
            <Text variant="caption" weight="semibold" color={isSorted ? 'primary' : 'secondary'}>
              {title}
            </Text>
            {isSorted && (
              <Icon
                name={sort.isDescending ? 'arrow-down' : 'arrow-up'}
                size={14}
                color="primary"
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
