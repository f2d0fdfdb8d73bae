import {StyleSheet, View} from 'react-native';
import {cardSurface, radius, space} from '../theme';
import {AppText} from './AppText';
import {Button, type Action} from './Button';
import {Icon, type IconName} from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({icon, title, message, action}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} />
      </View>
      <AppText role="heading" variant="heading" center>
        {title}
      </AppText>
      <AppText color="muted" center>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {alignItems: 'center', padding: space.xl, gap: space.s},
  disc: {
    ...cardSurface,
    width: 72,
    height: 72,
    marginBottom: space.s,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  action: {marginTop: space.s, paddingHorizontal: space.xl},
});
