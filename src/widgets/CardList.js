import { useLayout } from '../theme';
import { List } from './states/List';

/** A list of cards that stand two abreast on a wide screen. */
export const CardList = props => {
  const columns = useLayout().wide ? 2 : 1;
  return <List key={columns} numColumns={columns} {...props} />;
};
