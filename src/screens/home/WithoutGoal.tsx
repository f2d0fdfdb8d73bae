import {useCircle} from '../../api/circle';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Heading} from '../../components/Heading';
import {ListRow} from '../../components/ListRow';
import {ReceivedInvites} from '../circle/members/ReceivedInvites';
import {WatchingPane} from '../circle/members/WatchingPane';
import {useOpenCircle} from '../circle/useOpenCircle';
import {RecordButton} from './RecordButton';

/** The top of Home for someone who only records, or watches over a runner. */
export function WithoutGoal() {
  const openCircle = useOpenCircle();
  const circle = useCircle().data;
  const isWatching = !!circle?.watching.length;
  const invites = circle?.receivedInvites ?? [];
  return (
    <>
      <ReceivedInvites invites={invites} />
      {isWatching && (
        <>
          <Heading title="You watch over" />
          <WatchingPane circle={circle} />
        </>
      )}
      <Card title="Ready when you are">
        <AppText variant="caption">
          Record any run, walk or ride. With a goal, you also get a plan that
          fits your week.
        </AppText>
        <RecordButton />
      </Card>
      {circle && !isWatching && invites.length === 0 && (
        <ListRow
          icon="user-friends"
          title="Here for someone?"
          detail="Ask for an invite to see them live and get their alerts."
          onPress={() => openCircle('watching')}
        />
      )}
    </>
  );
}
