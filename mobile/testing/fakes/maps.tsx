import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

export default class MapView extends Component<{ children?: ReactNode }> {
  animateToRegion() {}
  animateCamera() {}

  render() {
    return <View testID="map" {...this.props} />;
  }
}

export const Marker = View;
export const Circle = View;
export const UrlTile = View;
