import { Component } from 'react';
import { View } from 'react-native';

// A class, as the real one is: Animated attaches its scroll event to the instance.
export default class PagerView extends Component {
  setPage = position =>
    this.props.onPageSelected({ nativeEvent: { position } });

  setPageWithoutAnimation = this.setPage;

  render() {
    return <View style={this.props.style}>{this.props.children}</View>;
  }
}
