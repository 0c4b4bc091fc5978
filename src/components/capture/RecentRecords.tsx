import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';

import type { RecordType } from '@/src/domain/records/types';
import { useNewestRecords } from '@/src/hooks/useRecords';

import { RecordRow } from '../records/RecordRow';
import { Card } from '../ui/Card';
import { Overline } from '../ui/Overline';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Text } from '../ui/Text';

const MAX_ROW_COUNT = 8;

interface RecentRecordsProps {
  recordType: RecordType;
}

export function RecentRecords({ recordType }: RecentRecordsProps) {
  const navigation = useNavigation();
  const query = useNewestRecords(recordType, MAX_ROW_COUNT);

  return (
    <Card className="min-h-32 grow">
      {/* Absolute, so that the rows take the card's height instead of setting it. */}
      <View className="absolute inset-0">
        <View className="px-4 pb-1 pt-3">
          <Overline role="heading">Recent</Overline>
        </View>
        <QueryBoundary query={query} subject="recent captures">
          {(records) => (
            <ScrollView nestedScrollEnabled>
              {records.length === 0 && (
                <Text color="secondary" className="px-4 py-3">
                  Your captures will appear here.
                </Text>
              )}
              {records.map((record) => (
                <RecordRow
                  key={record.id}
                  record={record}
                  onPress={() => navigation.navigate('EditRecord', { recordId: record.id })}
                />
              ))}
            </ScrollView>
          )}
        </QueryBoundary>
      </View>
    </Card>
  );
}
