import { useMemo, useState } from 'react';
import { BOARD_VIEWS, boardLanes } from '#rules/board/sections.js';
import { date as dateSchema } from '#rules/schemas/common.js';
import { useCan, useToday } from '../../data';
import { DispatchActions } from '../../pickers/moves/DispatchActions';
import { optionsOf } from '../../pickers/options';
import { useLayout } from '../../theme';
import { Column, Loaded, PickSheet, Screen, SearchPill } from '../../widgets';
import { ToastsAtFoot } from '../../widgets/overlays/toast';
import { ChartToolbar, CornerButton } from '../../widgets/timeline/ChartTools';
import { BoardChart } from './sections/BoardChart';
import { PeriodBar } from './sections/PeriodBar';
import { useBoard } from './useBoard';

const SPANS = ['day', 'week'];
const VIEW_OPTIONS = optionsOf(BOARD_VIEWS);

// The address may have been typed by hand.
const usePlace = (today, params = {}) => {
  const { wide } = useLayout();
  return {
    date: dateSchema.safeParse(params.date).data ?? today,
    span: SPANS.includes(params.span) ? params.span : SPANS[Number(wide)],
    view: Object.hasOwn(BOARD_VIEWS, params.view) ? params.view : 'all',
  };
};

// Apart from the screen, so that a change of bookings leaves its header and tools alone.
const Period = ({ place, search, onChange }) => {
  const { date, view } = place;
  const board = useBoard(place);
  const [choosingView, setChoosingView] = useState(false);
  const lanes = useMemo(
    () => boardLanes(board.sections, view, search),
    [board.sections, search, view],
  );
  return (
    <>
      <PeriodBar date={date} board={board} onChange={onChange} />
      <Loaded query={board.query}>
        {() => (
          <BoardChart
            board={board}
            lanes={lanes}
            place={place}
            searching={Boolean(search)}
            corner={
              <CornerButton
                title={BOARD_VIEWS[view]}
                label={`Lanes: ${BOARD_VIEWS[view]}`}
                icon="chevron-down"
                onPress={() => setChoosingView(true)}
              />
            }
          />
        )}
      </Loaded>
      <PickSheet
        visible={choosingView}
        title="Lanes"
        options={VIEW_OPTIONS}
        value={view}
        onChange={chosen => onChange({ view: chosen })}
        onClose={() => setChoosingView(false)}
      />
    </>
  );
};

export const BoardScreen = ({ navigation, route }) => {
  const today = useToday();
  const place = usePlace(today, route.params);
  const { date } = place;
  const manages = useCan()('dispatch.manage');
  const [search, setSearch] = useState(null);

  return (
    <Screen
      title="Board"
      actions={[
        date !== today && {
          icon: 'today-outline',
          label: 'Go to today',
          onPress: () => navigation.setParams({ date: today }),
        },
        {
          icon: search === null ? 'search' : 'close',
          label: search === null ? 'Find a lane' : 'Stop finding',
          onPress: () => setSearch(search === null ? '' : null),
        },
        manages && {
          icon: 'add',
          label: 'New booking',
          onPress: () => navigation.navigate('EventEdit', { date }),
        },
      ]}
    >
      {search === null ? (
        <DispatchActions date={date} />
      ) : (
        <ChartToolbar>
          <Column grow>
            <SearchPill
              autoFocus
              label="Name, trade or plate"
              value={search}
              onChange={setSearch}
            />
          </Column>
        </ChartToolbar>
      )}
      <Period
        place={place}
        search={search ?? ''}
        onChange={navigation.setParams}
      />
      <ToastsAtFoot />
    </Screen>
  );
};
