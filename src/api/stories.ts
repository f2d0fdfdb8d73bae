import {listStories} from '@stridekin/core/api/stories';
import {useMemo} from 'react';
import {useAthlete} from '../contexts/AthleteContext';
import {feedAfter, type FeedStory} from './storyOverlay';
import {usePagedQuery, type Paged} from './usePagedQuery';

/** With nothing cached and no network, it gives what is waiting to be posted. */
export function useFeed(): Paged<FeedStory> {
  const athlete = useAthlete();
  const feed = usePagedQuery(listStories, {query: {}});
  const {data: fetched, error, writes} = feed;
  const data = useMemo(() => {
    const stories = feedAfter(writes, fetched ?? [], athlete);
    return fetched || (error && stories.length > 0) ? stories : undefined;
  }, [athlete, error, fetched, writes]);
  return {...feed, data};
}
