// Stands for native layout, without which a long list draws no rows. What fills its parent gets the window's height.
import { Dimensions, ScrollView, StyleSheet, View } from 'react-native';

const ROW_HEIGHT = 80;

export function setWindow(width: number, height: number): void {
  const size = { width, height, scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}
setWindow(390, 844);

for (const Component of [View, ScrollView]) {
  const frameOf = ({ style }) => {
    const { width, height } = Dimensions.get('window');
    const fills = Component === ScrollView || StyleSheet.flatten(style)?.flex === 1;
    return { x: 0, y: 0, width, height: fills ? height : ROW_HEIGHT };
  };
  Object.assign(Component.prototype, {
    componentDidMount() {
      if (!this.props.onLayout) return;
      const event = { nativeEvent: { layout: frameOf(this.props) }, persist() {} };
      this.layingOut = setImmediate(() => this.props.onLayout?.(event));
    },
    componentWillUnmount() {
      clearImmediate(this.layingOut);
    },
    measure(answer) {
      const { x, y, width, height } = frameOf(this.props);
      answer(x, y, width, height, x, y);
    },
  });
}
