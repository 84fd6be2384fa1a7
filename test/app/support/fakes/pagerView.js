import { useImperativeHandle } from 'react';
import { View } from 'react-native';

const PagerView = ({ ref, onPageSelected, style, children }) => {
  useImperativeHandle(ref, () => {
    const setPage = position => onPageSelected({ nativeEvent: { position } });
    return { setPage, setPageWithoutAnimation: setPage };
  });
  return <View style={style}>{children}</View>;
};

export default PagerView;
