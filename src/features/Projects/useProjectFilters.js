import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDebounced } from '../../data';

const NO_FILTERS = {
  show: undefined,
  mine: undefined,
  assigneeId: undefined,
  firmId: undefined,
};

/** The list's filters live in the route, so that other screens can open it filtered. `show` is a status or 'late'. */
export const useProjectFilters = () => {
  const navigation = useNavigation();
  const {
    show,
    mine,
    assigneeId,
    firmId,
    sort = 'status',
  } = useRoute().params ?? {};
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim()) || undefined;
  const counted = { q, mine, assignee_id: assigneeId, firm_id: firmId };
  const narrowing = [mine, assigneeId, firmId].filter(Boolean).length;
  return {
    show,
    mine,
    assigneeId,
    firmId,
    sort,
    search,
    setSearch,
    narrowing,
    isFiltered: Boolean(q || show || narrowing),
    countQuery: counted,
    listQuery: {
      ...counted,
      sort,
      ...(show === 'late' ? { late: true } : { status: show }),
    },
    set: navigation.setParams,
    clear: () => {
      setSearch('');
      navigation.setParams(NO_FILTERS);
    },
  };
};
