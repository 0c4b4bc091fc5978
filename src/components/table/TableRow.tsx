import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { MISSING_VALUE_TEXT } from '@/src/domain/format/formatAngles';
import type { FieldRecord } from '@/src/domain/records/types';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { TableColumn } from './tableColumns';

interface TableRowProps<Item> {
  record: Item;
  columns: TableColumn<Item>[];
}

export function TableRow<Item extends FieldRecord>({ record, columns }: TableRowProps<Item>) {
  const navigation = useNavigation();
  const cells = columns.map((column) => ({ column, ...column.getCell(record) }));
  const label = cells
    .map(({ column, text, note = '' }) => `${column.title} ${text ?? 'none'} ${note}`.trim())
    .join(', ');

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('EditRecord', { recordId: record.id })}
      className="min-h-[52px] flex-row items-center border-b border-border py-1.5 pl-3"
    >
      {cells.map(({ column, text, color, note, noteColor = 'secondary' }) => (
        <View key={column.id} className="pr-1.5" style={{ width: column.width }}>
          <Text
            variant="label"
            weight={column.role === 'angle' ? 'bold' : 'regular'}
            color={text === null ? 'secondary' : color}
            isNumeric={column.role !== 'name'}
            numberOfLines={2}
          >
            {text ?? MISSING_VALUE_TEXT}
          </Text>
          {Boolean(note) && (
            <Text variant="caption" color={noteColor}>
              {note}
            </Text>
          )}
        </View>
      ))}
    </Touchable>
  );
}
