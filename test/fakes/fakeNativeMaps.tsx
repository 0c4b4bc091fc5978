// Replaces react-native-maps with plain views that keep the props they are given.
import { Component } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import type { MapViewProps, Region } from 'react-native-maps';

export default class MapView extends Component<MapViewProps> {
  componentDidMount() {
    if (Platform.OS === 'android') this.props.onMapReady?.();
  }

  animateToRegion(region: Region) {
    this.props.onRegionChangeComplete?.(region, {});
  }

  render() {
    return <View testID="native-map" {...this.props} />;
  }
}

export function Marker(props: ViewProps) {
  return <View accessible role="button" {...props} />;
}

export function UrlTile(props: ViewProps) {
  return <View testID="url-tile" {...props} />;
}

export function Circle(props: ViewProps) {
  return <View testID="native-circle" {...props} />;
}
