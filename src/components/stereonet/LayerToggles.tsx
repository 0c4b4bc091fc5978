import { useAtom } from 'jotai';
import { View } from 'react-native';

import { layerVisibilityAtom } from '@/src/atoms/stereonet';
import { formatInteger } from '@/src/domain/format/formatCount';
import { getLayerCount, type LayerName, type NetPlot } from '@/src/domain/stereonet/createNetPlot';
import { useLayout } from '@/src/hooks/useLayout';

import { CenteredSvg } from '../ui/CenteredSvg';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LAYERS, LEGEND_SYMBOL_RADIUS, LegendSymbol } from './LegendSymbol';

const VISIBLE_CLASSES: Record<LayerName, string> = {
  planes: 'border-primary bg-surface',
  poles: 'border-text bg-surface',
  lines: 'border-line bg-surface',
};

interface LayerTogglesProps {
  plot: NetPlot;
}

/** The toggles are also the legend. */
export function LayerToggles({ plot }: LayerTogglesProps) {
  const [layers, setLayers] = useAtom(layerVisibilityAtom);
  const { hasLargeText } = useLayout();

  return (
    <View className={`flex-row gap-2 ${hasLargeText ? 'flex-wrap' : 'flex-nowrap'}`}>
      {LAYERS.map(({ name, label }) => {
        const isVisible = layers[name];
        const count = formatInteger(getLayerCount(plot, name));
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={`${label} ${count}`}
            aria-checked={isVisible}
            onPress={() => setLayers({ ...layers, [name]: !isVisible })}
            className={`min-h-12 min-w-[30%] grow flex-row items-center justify-center gap-2 rounded-control border px-2 py-1 ${isVisible ? VISIBLE_CLASSES[name] : 'border-border bg-background'}`}
          >
            {isVisible ? (
              <CenteredSvg radius={LEGEND_SYMBOL_RADIUS}>
                <LegendSymbol name={name} />
              </CenteredSvg>
            ) : (
              <Icon name="eye-off-outline" size={2 * LEGEND_SYMBOL_RADIUS} color="secondary" />
            )}
            <View>
              <Text variant="label" weight="semibold" color={isVisible ? 'text' : 'secondary'}>
                {label}
              </Text>
              <Text variant="caption" color="secondary" isNumeric>
                {count}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
