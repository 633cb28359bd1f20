import { useCallback, useRef, useState } from 'react';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

/** Links the day strip to a SectionList that has one section per item of `days`, keyed by its `localDate`. */
export function useDayScroll(days) {
  const listRef = useRef(null);
  const [visibleDates, setVisibleDates] = useState([]);
  const [tappedDate, setTappedDate] = useState(null);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }) =>
      setVisibleDates(viewableItems.map(({ item }) => item?.section?.key).filter(Boolean)),
    [],
  );

  function scrollToDate(localDate) {
    setTappedDate(localDate);
    listRef.current.scrollToSection(localDate);
  }

  return {
    // One of the last days cannot scroll to the top, so a tapped day stays selected while it is visible.
    selectedDate: visibleDates.includes(tappedDate) ? tappedDate : (visibleDates[0] ?? days[0]?.localDate),
    scrollToDate,
    listProps: { ref: listRef, viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged },
  };
}
