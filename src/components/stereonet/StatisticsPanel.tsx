import { useAtomValue } from 'jotai';
import { View } from 'react-native';

import { planeNotationAtom } from '@/src/atoms/settings';
import { MAX_LABEL_LENGTH } from '@/src/constants/limits';
import { formatStatistics } from '@/src/domain/statistics/formatStatistics';
import type { NetStatistics } from '@/src/domain/statistics/netStatistics';

import { CenteredSvg } from '../ui/CenteredSvg';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { LEGEND_SYMBOL_RADIUS, LegendSymbol } from './LegendSymbol';
import { STATISTIC_SYMBOLS } from './statisticSymbols';

interface StatisticsPanelProps {
  statistics: NetStatistics;
  labelFilter: string;
  onChangeFilter(text: string): void;
}

export function StatisticsPanel({ statistics, labelFilter, onChangeFilter }: StatisticsPanelProps) {
  const rows = formatStatistics(statistics, useAtomValue(planeNotationAtom));

  return (
    <View className="gap-2">
      <TextField
        label="Filter by label"
        isLabelHidden
        placeholder="Filter by label"
        prefix={<Icon name="search" size={18} color="secondary" />}
        value={labelFilter}
        onChangeText={onChangeFilter}
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="none"
      />
      <ListCard>
        {rows.map(({ name, title, detail, orientation, notationLabel }) => (
          <View
            key={name}
            accessible
            className="min-h-14 flex-row items-center gap-2.5 px-3 py-1.5"
          >
            <CenteredSvg radius={LEGEND_SYMBOL_RADIUS}>
              <LegendSymbol name={name} />
            </CenteredSvg>
            <View className="flex-1">
              <Text variant="label" weight="semibold">
                {title}
              </Text>
              <Text variant="caption" color="secondary">
                {detail}
              </Text>
            </View>
            {orientation !== null && (
              <View className="items-end">
                <Text
                  variant="heading"
                  weight="bold"
                  color={STATISTIC_SYMBOLS[name].color}
                  isNumeric
                >
                  {orientation}
                </Text>
                <Text variant="tab" color="secondary">
                  {notationLabel}
                </Text>
              </View>
            )}
          </View>
        ))}
      </ListCard>
    </View>
  );
}
