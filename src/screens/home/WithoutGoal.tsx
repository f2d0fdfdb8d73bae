import {useNavigation} from '@react-navigation/native';
import {useCircle} from '../../api/circle';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Heading} from '../../components/Heading';
import {ListRow} from '../../components/ListRow';
import {WatchingPane} from '../circle/members/WatchingPane';
import {useOpenCircle} from '../circle/useOpenCircle';

/** The top of Home for someone who only records, or watches over a runner. */
export function WithoutGoal() {
  const {navigate} = useNavigation();
  const openCircle = useOpenCircle();
  const circle = useCircle().data;
  const isWatching = !!circle?.watching.length;
  return (
    <>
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
        <Button
          label="Record a workout"
          icon="play"
          onPress={() =>
            navigate('Tabs', {screen: 'Record', params: {pane: 'start'}})
          }
        />
      </Card>
      {circle && !isWatching && (
        <ListRow
          icon="user-friends"
          title="Here for someone?"
          detail="Accept their invite to see them live and get their alerts."
          onPress={() => openCircle('pending')}
        />
      )}
    </>
  );
}
