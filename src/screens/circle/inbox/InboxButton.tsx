import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useUnreadCount} from '../../../api/inbox';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {colors, radius, space} from '../../../theme';

const LARGEST_SHOWN = 9;

export function InboxButton() {
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="bell"
        label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.count}>
          <AppText
            variant="small"
            color="text"
            allowFontScaling={false}
            style={styles.figure}>
            {unread > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : unread}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.amber,
    pointerEvents: 'none',
  },
  figure: {fontWeight: '700'},
});
