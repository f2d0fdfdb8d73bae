import {formatMoment} from '@stridekin/core/dateText';
import {StyleSheet, View} from 'react-native';
import type {CircleMessage} from '../../../api/inbox';
import {AppText} from '../../../components/AppText';
import {useDevice} from '../../../contexts/DeviceContext';
import {cardSurface, colors, space} from '../../../theme';

const UNSENT = {waiting: 'Not sent yet', parked: 'Could not be sent'};

export function MessageBubble({message}: {message: CircleMessage}) {
  const {text, isOwn, sentAt, state} = message;
  const timeZone = useDevice().info.timeZone();
  const note =
    state === 'delivered' ? formatMoment(sentAt, timeZone) : UNSENT[state];
  return (
    <View style={[styles.bubble, isOwn && styles.own]}>
      <AppText selectable color={isOwn ? 'white' : 'text'}>
        {text}
      </AppText>
      <AppText variant="small" color={isOwn ? 'paleBlue' : 'muted'}>
        {isOwn ? `You · ${note}` : note}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...cardSurface,
    maxWidth: '85%',
    alignSelf: 'flex-start',
    padding: space.m,
    gap: 2,
  },
  own: {alignSelf: 'flex-end', backgroundColor: colors.navy},
});
