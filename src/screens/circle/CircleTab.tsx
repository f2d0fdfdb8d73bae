import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type {Circle} from '@stridekin/core/api/circle';
import {SECOND_MS} from '@stridekin/core/clock';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCircle} from '../../api/circle';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {useSize} from '../../hooks/useSize';
import type {TabRoutes} from '../../navigation/routes';
import {BackByRow} from './backBy/BackByLinks';
import {SharingToggle} from './live/SharingToggle';
import {MembersPane} from './members/MembersPane';
import {PendingPane} from './members/PendingPane';
import {WatchingPane} from './members/WatchingPane';
import type {CirclePane} from './screens';
import {SosPanel} from './sos/SosPanel';

const PRESENCE_POLL_MS = 30 * SECOND_MS;

const PANES = {
  members: MembersPane,
  pending: PendingPane,
  watching: WatchingPane,
};

function pendingLabel(circle: Circle | undefined): string {
  const count = circle
    ? circle.sentInvites.length + circle.receivedInvites.length
    : 0;
  return count > 0 ? `Pending (${count})` : 'Pending';
}

/** Someone who came only to watch has no use for their own, empty circle. */
function firstPane({members, receivedInvites, watching}: Circle): CirclePane {
  if (members.length > 0) {
    return 'members';
  }
  if (receivedInvites.length > 0) {
    return 'pending';
  }
  return watching.length > 0 ? 'watching' : 'members';
}

export function CircleTab() {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Circle'>>();
  const {params} = useRoute<RouteProp<TabRoutes, 'Circle'>>();
  const circle = useCircle({pollMs: PRESENCE_POLL_MS});
  const {height, onLayout} = useSize();
  const [opening, setOpening] = useState<CirclePane>();
  if (!opening && circle.data) {
    setOpening(firstPane(circle.data));
  }
  const pane =
    params?.pane && params.pane in PANES ? params.pane : (opening ?? 'members');
  const Pane = PANES[pane];

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <Screen
        title="Your circle"
        onRefresh={circle.refresh}
        top={
          <Segments<CirclePane>
            label="Circle"
            value={pane}
            onChange={chosen => navigation.setParams({pane: chosen})}
            options={[
              {value: 'members', label: 'Members'},
              {value: 'pending', label: pendingLabel(circle.data)},
              {value: 'watching', label: 'Watching'},
            ]}
          />
        }
        footer={pane === 'members' && <SosPanel screenHeight={height} />}>
        {pane === 'members' && <SharingToggle />}
        <Loaded query={circle} part="Your circle">
          {data => <Pane circle={data} />}
        </Loaded>
        {pane === 'members' && <BackByRow />}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
